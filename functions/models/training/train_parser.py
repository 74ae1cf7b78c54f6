"""Train person-parser.onnx on worn/train."""

import numpy as np
import torch
from augmentation import WornSample, read_worn_samples
from backbone import create_head_layer, load_backbone
from labels import PARSER_LABELS
from parser_samples import INPUT_SIZE, create_sample
from torch import Tensor, nn
from torch.nn import functional
from trainer import create_batch, export_model, start_run, train_model

BATCH_FRAMINGS = ["full", "full", "full", "half", "head"]
# The last backbone stage at each of the strides 4, 8, 16 and 32.
PYRAMID_STAGES = [2, 5, 12, 16]


def upsample_features(features: Tensor, factor: int = 2) -> Tensor:
    return functional.interpolate(features, scale_factor=factor, mode="bilinear")


class ParserHead(nn.Module):
    """A feature pyramid with a global context term. It returns logits at stride 4."""

    def __init__(self) -> None:
        super().__init__()
        class_count = len(PARSER_LABELS)
        self.projections = nn.ModuleList(
            create_head_layer(*channel_counts)
            for channel_counts in [(24, 32), (32, 64), (96, 96), (320, 96)]
        )
        self.global_context = nn.Conv2d(96, 96, 1)
        self.merge_stride16 = create_head_layer(96, 64, kernel_size=3)
        self.merge_stride8 = create_head_layer(64, 32, kernel_size=3)
        self.fine_output = nn.Sequential(
            create_head_layer(32, 32, kernel_size=3, group_count=32),
            create_head_layer(32, 32),
            nn.Conv2d(32, class_count, 1),
        )
        self.coarse_output = nn.Conv2d(64, class_count, 1)

    def forward(self, pyramid: list[Tensor]) -> Tensor:
        stride4, stride8, stride16, stride32 = (
            project(features) for project, features in zip(self.projections, pyramid)
        )
        stride32 = stride32 + self.global_context(stride32.mean((2, 3), keepdim=True))
        stride16 = self.merge_stride16(stride16 + upsample_features(stride32))
        stride8 = self.merge_stride8(stride8 + upsample_features(stride16))
        fine_logits = self.fine_output(stride4 + upsample_features(stride8))
        return fine_logits + upsample_features(self.coarse_output(stride16), 4)


class Parser(nn.Module):
    def __init__(self, backbone: nn.Sequential) -> None:
        super().__init__()
        self.backbone = backbone
        self.head = ParserHead()

    def forward(self, features: Tensor) -> Tensor:
        pyramid = []
        for stage_index, stage in enumerate(self.backbone):
            features = stage(features)
            if stage_index in PYRAMID_STAGES:
                pyramid.append(features)
        return self.head(pyramid)


class MirrorAverage(nn.Module):
    """Averages the logits of an image and of its mirror image."""

    def __init__(self, parser: Parser) -> None:
        super().__init__()
        self.parser = parser

    def forward(self, image: Tensor) -> Tensor:
        logits, mirrored_logits = self.parser(torch.cat([image, image.flip(3)])).chunk(2)
        return (logits + mirrored_logits.flip(3)) / 2


def compute_loss(parser: Parser, samples: list[WornSample]) -> Tensor:
    """Return cross-entropy plus Dice loss, which gives small classes equal weight."""
    batch = [create_sample(samples, framing) for framing in BATCH_FRAMINGS]
    labels = torch.from_numpy(np.stack([sample.labels for sample in batch])).long()
    logits = upsample_features(
        parser(create_batch([sample.image for sample in batch]))
    ).contiguous()

    predicted = logits.softmax(dim=1)
    expected = functional.one_hot(labels, len(PARSER_LABELS)).permute(0, 3, 1, 2)
    intersection, predicted_area, expected_area = (
        values.sum((0, 2, 3)) for values in (predicted * expected, predicted, expected)
    )
    dice = (2 * intersection + 1) / (predicted_area + expected_area + 1)
    return functional.cross_entropy(logits, labels) + 1 - dice[expected_area > 0].mean()


def main() -> None:
    arguments = start_run(__doc__)
    samples = read_worn_samples(arguments.data_directory / "worn/train")
    parser = Parser(load_backbone(arguments.movenet_directory))
    train_model(
        parser,
        lambda: compute_loss(parser, samples),
        arguments.duration_seconds,
        backbone_learning_rate=2.2e-4,
        head_learning_rate=4e-3,
    )
    export_model(MirrorAverage(parser), INPUT_SIZE, arguments.output_path)


if __name__ == "__main__":
    main()
