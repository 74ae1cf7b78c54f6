"""The loss of the classification heads: labels where they exist, and the teacher's outputs."""

import numpy as np
import torch
from teacher import compute_embedding_loss, compute_embedding_targets
from torch import Tensor
from torch.nn import functional

from .classes import CATEGORIES, CATEGORY_BY_TYPE, CLASSES_BY_ATTRIBUTE, CLOTH_CATEGORIES, TYPES
from .network import CLASS_COUNTS, PROJECTION_LENGTH
from .prepare_targets import Targets
from .views import View

WEIGHTS_BY_HEAD = {
    "type": 0.8,
    "pattern": 0.8,
    "sleeves": 0.6,
    "neckline": 0.8,
    "cut": 0.8,
    "shade": 0.9,
    "fit": 0.8,
    "knit": 0.8,
    "orientation": 0.8,
}
CATEGORY_WEIGHT = 0.8
EMBEDDING_WEIGHT = 3.5
TEACHER_TYPE_SHARE = 0.15
LABEL_SMOOTHING = 0.02
CATEGORY_MATRIX = torch.tensor(
    [[float(CATEGORY_BY_TYPE[name] == category) for category in CATEGORIES] for name in TYPES]
)


class TargetBuilder:
    def __init__(self, targets_by_key: dict[str, Targets]) -> None:
        self.targets_by_key = targets_by_key
        embeddings = np.stack([targets["embedding"] for targets in targets_by_key.values()])
        components = compute_embedding_targets(embeddings, PROJECTION_LENGTH)
        self.embeddings_by_key = dict(zip(targets_by_key, components))

    def create_target(self, head: str, view: View) -> np.ndarray | None:
        """Return the class probabilities that head must predict for view, if they are known."""
        photo = view.photo
        if not photo:
            return np.equal(TYPES, "several").astype(float) if head == "type" else None
        if view.is_fabric and head != "pattern":
            return None
        if head == "orientation":
            is_oriented = photo.category in (*CLOTH_CATEGORIES, "person")
            return np.eye(4)[view.turn_count] if is_oriented else None
        if head == "shade" and view.is_recolored:
            return None
        teacher_target = self.targets_by_key[photo.key].get(head)
        if head not in photo.labels:
            return teacher_target
        target = np.isin(CLASSES_BY_ATTRIBUTE[head], photo.labels[head]).astype(float)
        if head != "type" or photo.category == "person":
            return target / target.sum()
        # The teacher chooses among the types that the label allows.
        target *= teacher_target + 1e-4
        share = TEACHER_TYPE_SHARE
        return (1 - share) * target / target.sum() + share * teacher_target

    def create_targets(self, views: list[View]) -> dict[str, Tensor]:
        """Return one row per view for each head, "category" and "embedding". Zeros are unknown."""
        lengths = CLASS_COUNTS | {"category": len(CATEGORIES), "embedding": PROJECTION_LENGTH}
        targets = {name: torch.zeros(len(views), length) for name, length in lengths.items()}
        for index, view in enumerate(views):
            for head in CLASS_COUNTS:
                if (target := self.create_target(head, view)) is not None:
                    targets[head][index] = torch.from_numpy(target)
            if view.photo and not view.is_fabric:
                targets["category"][index, CATEGORIES.index(view.photo.category)] = 1
                targets["embedding"][index] = self.embeddings_by_key[view.photo.key]
        return targets


def compute_view_losses(
    logits_by_head: dict[str, Tensor], projections: Tensor, targets: dict[str, Tensor]
) -> dict[str, Tensor]:
    losses = {}
    for head, logits in logits_by_head.items():
        errors = functional.cross_entropy(
            logits, targets[head], reduction="none", label_smoothing=LABEL_SMOOTHING
        )
        losses[head] = WEIGHTS_BY_HEAD[head] * (errors * targets[head].sum(1)).mean()
    log_categories = (logits_by_head["type"].softmax(1) @ CATEGORY_MATRIX + 1e-6).log()
    losses["category"] = -CATEGORY_WEIGHT * (log_categories * targets["category"]).sum(1).mean()
    is_known = targets["embedding"].any(1)
    embedding_loss = compute_embedding_loss(projections[is_known], targets["embedding"][is_known])
    return losses | {"embedding": EMBEDDING_WEIGHT * embedding_loss}
