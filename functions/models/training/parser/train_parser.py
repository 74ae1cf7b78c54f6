"""Fine-tune person-parser.onnx on worn/train and worn/tagged, edited to resemble indoor photos."""

import argparse
from pathlib import Path

import numpy as np
import torch
from student_network import export_onnx
from torch import Tensor
from torch.nn import functional
from torch.optim import Optimizer
from trainer import Schedule, configure_process, create_batch, train_model

from .classes import UNKNOWN_TYPE, Part
from .figure import INPUT_SIZE
from .network import ExportedParser, Parser
from .samples import Sources, create_sample, read_sources

BATCH_SIZE = 6
WARMUP_STEP_COUNT = 30
TYPE_LOSS_WEIGHT = 0.25
SLEEVE_LOSS_WEIGHT = 0.2
SLEEVED_PARTS = torch.tensor([Part.TOP, Part.OUTER, Part.DRESS])


def compute_part_loss(logits: Tensor, expected: Tensor) -> Tensor:
    """Return cross-entropy plus Dice loss, which gives small classes equal weight."""
    predicted = logits.softmax(dim=1)
    intersection, predicted_area, expected_area = (
        values.sum((0, 2, 3)) for values in (predicted * expected, predicted, expected)
    )
    dice = (2 * intersection + 1) / (predicted_area + expected_area + 1)
    return functional.cross_entropy(logits, expected) + 1 - dice[expected_area > 0].mean()


def compute_type_loss(logits: Tensor, types: Tensor) -> Tensor:
    """Return cross-entropy in which a garment weighs the square root of its area."""
    losses = functional.cross_entropy(logits, types, ignore_index=UNKNOWN_TYPE, reduction="none")
    areas = torch.stack([torch.bincount(labels.flatten())[labels] for labels in types])
    weights = (types != UNKNOWN_TYPE) / areas.sqrt()
    return (losses * weights).sum() / weights.sum().clamp(min=1)


def compute_sleeve_loss(logits: Tensor, sleeves: Tensor, part_fractions: Tensor) -> Tensor:
    """Return the cross-entropy of each photo's logits, averaged over its upper garments."""
    weights = part_fractions[:, SLEEVED_PARTS].sum(1, keepdim=True)
    means = (logits * weights).sum((2, 3)) / weights.sum((2, 3)).clamp(min=1)
    loss = functional.cross_entropy(
        means, sleeves, ignore_index=UNKNOWN_TYPE, reduction="sum", label_smoothing=0.05
    )
    return loss / len(sleeves)


def compute_loss(parser: Parser, sources: Sources) -> Tensor:
    batch = [create_sample(sources) for _ in range(BATCH_SIZE)]
    parts = torch.from_numpy(np.stack([sample.parts for sample in batch])).long()
    types = torch.from_numpy(np.stack([sample.types for sample in batch])).long()
    sleeves = torch.tensor([sample.sleeve_index for sample in batch])
    one_hot_parts = functional.one_hot(parts, len(Part)).permute(0, 3, 1, 2).float()
    part_fractions = functional.avg_pool2d(one_hot_parts, 2).contiguous()
    outputs = parser(create_batch([sample.image for sample in batch]))
    part_logits, type_logits, sleeve_logits = (logits.contiguous() for logits in outputs)
    return (
        compute_part_loss(part_logits, part_fractions)
        + TYPE_LOSS_WEIGHT * compute_type_loss(type_logits, types)
        + SLEEVE_LOSS_WEIGHT * compute_sleeve_loss(sleeve_logits, sleeves, part_fractions)
    )


def export_parser(parser: Parser, output_path: Path) -> None:
    inputs = {"image": torch.zeros(1, 3, *reversed(INPUT_SIZE))}
    export_onnx(ExportedParser(parser), inputs, ["probabilities"], output_path)


def create_optimizer(parser: Parser) -> Optimizer:
    return torch.optim.AdamW(
        [
            {"params": parser.backbone.parameters(), "peak_lr": 1.8e-4},
            {"params": parser.head.pyramid.parameters(), "peak_lr": 5e-4},
            {"params": parser.head.type_output.parameters(), "peak_lr": 1e-3},
            {"params": parser.head.sleeve_output.parameters(), "peak_lr": 2e-3},
        ],
        fused=True,
    )


def main() -> None:
    argument_parser = argparse.ArgumentParser(description=__doc__)
    argument_parser.add_argument("data_directory", type=Path)
    argument_parser.add_argument("initial_model_path", type=Path)
    argument_parser.add_argument("output_path", type=Path)
    argument_parser.add_argument("--duration-seconds", type=float, required=True)
    arguments = argument_parser.parse_args()
    configure_process()
    parser = Parser(arguments.initial_model_path)
    sources = read_sources(arguments.data_directory)
    train_model(
        parser,
        [create_optimizer(parser)],
        Schedule(arguments.duration_seconds, WARMUP_STEP_COUNT, decay_exponent=1),
        lambda: compute_loss(parser, sources),
        lambda: export_parser(parser, arguments.output_path),
    )


if __name__ == "__main__":
    main()
