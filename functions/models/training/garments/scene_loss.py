"""The loss of the instance decoder."""

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from .classes import CATEGORIES
from .scenes import Scene

STRIDE = 4
MAX_GROUPED_CELL_COUNT = 800
# The logit that two cells belong to one garment is AFFINITY_SCALE * (1 - squared distance).
AFFINITY_SCALE = 3
BOUNDARY_POSITIVE_WEIGHT = torch.tensor(3.0)
IGNORED_INDEX = -100


def compute_dice_loss(logits: Tensor, targets: Tensor) -> Tensor:
    """Return the mean Dice loss of the rows of logits."""
    probabilities = logits.sigmoid()
    overlaps = 2 * (probabilities * targets).sum(1) + 1
    return (1 - overlaps / (probabilities.sum(1) + targets.sum(1) + 1)).mean()


def compute_grouping_loss(vectors: Tensor, instances: Tensor) -> Tensor:
    """Each garment's mean vector, and that of one random cell of it, must select its cells."""
    cells = instances.flatten().nonzero()[:, 0]
    cells = cells[torch.randperm(len(cells))[:MAX_GROUPED_CELL_COUNT]]
    cell_vectors, labels = vectors.flatten(1).T[cells], instances.flatten()[cells]
    targets = (labels.unique()[:, None] == labels).float()
    means = targets @ cell_vectors / targets.sum(1, keepdim=True)
    centers = torch.cat([means, cell_vectors[targets.argmax(1)]])
    logits = AFFINITY_SCALE * (1 - (centers[:, None] - cell_vectors).square().sum(2))
    targets = targets.repeat(2, 1)
    errors = functional.binary_cross_entropy_with_logits(logits, targets, reduction="none")
    return compute_dice_loss(logits, targets) + errors.clamp(max=6).mean()


def find_boundaries(instances: Tensor) -> Tensor:
    """Return 1 for the cells at which two garments meet."""
    labels = instances[:, None, ::2, ::2].float()
    highest = functional.max_pool2d(labels, 4, 2, 1)
    lowest = -functional.max_pool2d(-labels.masked_fill(labels == 0, 255), 4, 2, 1)
    return (highest > lowest).float()


def compute_scene_losses(outputs: list[Tensor], scenes: list[Scene]) -> dict[str, Tensor]:
    foreground, boundary, category, vectors = outputs
    instances = torch.from_numpy(np.stack([scene.instances for scene in scenes])).long()
    cell_instances = instances[:, STRIDE // 2 :: STRIDE, STRIDE // 2 :: STRIDE]
    coverage = functional.avg_pool2d((instances[:, None] > 0).float(), STRIDE)
    boundaries = find_boundaries(instances)
    categories = torch.stack(
        [
            torch.tensor([IGNORED_INDEX, *map(CATEGORIES.index, scene.categories)])[cells]
            for scene, cells in zip(scenes, cell_instances[:, ::2, ::2])
        ]
    )
    cross_entropy = functional.binary_cross_entropy_with_logits
    return {
        "foreground": 2 * cross_entropy(foreground, coverage)
        + compute_dice_loss(foreground.flatten(1), coverage.flatten(1)),
        "boundary": 4 * cross_entropy(boundary, boundaries, pos_weight=BOUNDARY_POSITIVE_WEIGHT)
        + 0.5 * compute_dice_loss(boundary.reshape(1, -1), boundaries.reshape(1, -1)),
        "cell_category": 0.4 * functional.cross_entropy(category[:, :, ::2, ::2], categories),
        "grouping": 1.5 * sum(map(compute_grouping_loss, vectors, cell_instances)) / len(scenes),
    }
