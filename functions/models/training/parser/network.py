"""The parser: MobileNetV2 and a feature pyramid, initialised from an exported parser."""

from pathlib import Path

import onnx
import torch
from backbone import BLOCK_COUNT, Layer, PretrainedConvolution, create_head_layer, upsample_features
from onnx.numpy_helper import to_array
from student_network import LAYERS_PER_STAGE, FeatureMaps, StudentBackbone, read_onnx_layers
from torch import Tensor, nn
from torch.nn import functional

from .classes import SLEEVE_NAMES, TYPE_NAMES, Part

BACKBONE_LAYER_COUNT = LAYERS_PER_STAGE * (BLOCK_COUNT + 1)
# The convolutions of the pyramid, in execution order.
PYRAMID_LAYER_NAMES = (
    "project32 context project16 merge16 project8 merge8 project4 filter4 mix4 fine coarse".split()
)
TYPE_WEIGHT_PREFIX = "parser.head.type_output."


def read_type_weights(model_path: Path) -> dict[str, Tensor]:
    """Return the state of ParserHead.type_output, whose names the export preserves."""
    return {
        tensor.name.removeprefix(TYPE_WEIGHT_PREFIX): torch.tensor(to_array(tensor))
        for tensor in onnx.load(model_path).graph.initializer
        if tensor.name.startswith(TYPE_WEIGHT_PREFIX)
    }


class ParserHead(nn.Module):
    """Returns the logits of the parts, the garment types and the sleeves, all at stride 4."""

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
        self.sleeve_output = nn.Sequential(
            create_head_layer(96 + 64 + len(Part), 48),
            create_head_layer(48, 48, kernel_size=5),
            nn.Conv2d(48, len(SLEEVE_NAMES), 1),
        )

    def apply_layer(self, name: str, features: Tensor) -> Tensor:
        return self.pyramid[name](features).relu()

    def forward(self, stages: FeatureMaps) -> list[Tensor]:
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
        part_fractions = functional.avg_pool2d(part_logits.detach().softmax(dim=1), 4)
        sleeve_features = torch.cat([stage16, stride16, part_fractions], dim=1)
        return [
            part_logits,
            upsample_features(self.type_output(type_features), 4),
            upsample_features(self.sleeve_output(sleeve_features), 4),
        ]


class Parser(nn.Module):
    def __init__(self, initial_model_path: Path) -> None:
        super().__init__()
        layers = read_onnx_layers(initial_model_path)
        self.backbone = StudentBackbone(initial_model_path)
        self.head = ParserHead(layers[BACKBONE_LAYER_COUNT:])
        self.head.type_output.load_state_dict(read_type_weights(initial_model_path))

    def forward(self, images: Tensor) -> list[Tensor]:
        return self.head(self.backbone(images))


def average_mirrored_logits(parser: Parser, image: Tensor) -> list[Tensor]:
    """Return the logits of parser, averaged over image and its mirror image."""
    outputs = (output.chunk(2) for output in parser(torch.cat([image, image.flip(3)])))
    return [(logits + mirrored_logits.flip(3)) / 2 for logits, mirrored_logits in outputs]


class ExportedParser(nn.Module):
    """Returns part, type and sleeve probabilities, averaged over an image and its mirror image."""

    def __init__(self, parser: Parser) -> None:
        super().__init__()
        self.parser = parser

    def forward(self, image: Tensor) -> Tensor:
        averages = average_mirrored_logits(self.parser, image)
        return torch.cat([logits.softmax(dim=1) for logits in averages], dim=1)
