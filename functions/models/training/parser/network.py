"""The parser: MobileNetV2 and a feature pyramid, initialised from an exported parser."""

from pathlib import Path

import torch
from backbone import BLOCK_COUNT, Layer, PretrainedConvolution
from student_network import LAYERS_PER_STAGE, FeatureMaps, StudentBackbone, read_onnx_layers
from torch import Tensor, nn
from torch.nn import functional

from .classes import TYPE_NAMES

BACKBONE_LAYER_COUNT = LAYERS_PER_STAGE * (BLOCK_COUNT + 1)
# The convolutions of the pyramid, in execution order.
PYRAMID_LAYER_NAMES = (
    "project32 context project16 merge16 project8 merge8 project4 filter4 mix4 fine coarse".split()
)


def upsample_features(features: Tensor, factor: int = 2) -> Tensor:
    return functional.interpolate(features, scale_factor=factor, mode="bilinear")


class ParserHead(nn.Module):
    """Returns the logits of the parts and of the garment types, both at stride 4."""

    def __init__(self, layers: list[Layer]) -> None:
        super().__init__()
        convolutions = map(PretrainedConvolution, layers)
        self.pyramid = nn.ModuleDict(zip(PYRAMID_LAYER_NAMES, convolutions))
        self.type_output = nn.Sequential(
            nn.BatchNorm2d(320 + 96 + 64),
            nn.Dropout2d(0.2),
            nn.Conv2d(320 + 96 + 64, 96, 1),
            nn.ReLU(),
            nn.Conv2d(96, len(TYPE_NAMES), 1),
        )

    def apply_layer(self, name: str, features: Tensor) -> Tensor:
        return self.pyramid[name](features).relu()

    def forward(self, stages: FeatureMaps) -> tuple[Tensor, Tensor]:
        stage4, stage8, stage16, stage32 = stages
        stride32 = self.apply_layer("project32", stage32)
        stride32 = stride32 + self.pyramid["context"](stride32.mean((2, 3), keepdim=True))
        stride16 = self.apply_layer("project16", stage16) + upsample_features(stride32)
        stride16 = self.apply_layer("merge16", stride16)
        stride8 = self.apply_layer("project8", stage8) + upsample_features(stride16)
        stride8 = self.apply_layer("merge8", stride8)
        stride4 = self.apply_layer("project4", stage4) + upsample_features(stride8)
        fine = self.pyramid["fine"](self.apply_layer("mix4", self.apply_layer("filter4", stride4)))
        part_logits = fine + upsample_features(self.pyramid["coarse"](stride16), 4)
        type_features = torch.cat([upsample_features(stage32), stage16, stride16], dim=1)
        return part_logits, upsample_features(self.type_output(type_features), 4)


class Parser(nn.Module):
    def __init__(self, initial_model_path: Path) -> None:
        super().__init__()
        layers = read_onnx_layers(initial_model_path)
        self.backbone = StudentBackbone(initial_model_path)
        self.head = ParserHead(layers[BACKBONE_LAYER_COUNT:])

    def forward(self, images: Tensor) -> tuple[Tensor, Tensor]:
        return self.head(self.backbone(images))


class ExportedParser(nn.Module):
    """Returns part and then type probabilities, averaged over an image and its mirror image."""

    def __init__(self, parser: Parser) -> None:
        super().__init__()
        self.parser = parser

    def forward(self, image: Tensor) -> Tensor:
        outputs = (output.chunk(2) for output in self.parser(torch.cat([image, image.flip(3)])))
        averages = [(logits + mirrored_logits.flip(3)) / 2 for logits, mirrored_logits in outputs]
        return torch.cat([logits.softmax(dim=1) for logits in averages], dim=1)
