"""The accuracy of the heads on whole validation photos, as a progress measure of training."""

import numpy as np
import torch
from trainer import create_batch

from .classes import CATEGORIES
from .network import GarmentNetwork
from .photos import Photo
from .view_loss import CATEGORY_MATRIX
from .views import letterbox_image

BATCH_SIZE = 16


class Validator:
    def __init__(self, photos: list[Photo]) -> None:
        self.photos = photos
        self.images = create_batch([letterbox_image(photo.load_image()) for photo in photos])

    @torch.no_grad()
    def describe_accuracy(self, network: GarmentNetwork) -> str:
        """Return the count of correct categories for each source's clothing and other photos."""
        categories = []
        for images in self.images.split(BATCH_SIZE):
            logits, _ = network.classify_views(images)
            indices = (logits["type"].softmax(1) @ CATEGORY_MATRIX).argmax(1)
            categories += [CATEGORIES[index] for index in indices]
        results_by_group: dict[str, list[bool]] = {}
        for photo, category in zip(self.photos, categories):
            group = f"{photo.source} {'negatives' if photo.category == 'other' else 'items'}"
            results_by_group.setdefault(group, []).append(category == photo.category)
        return ", ".join(
            f"{group} {np.sum(results)}/{len(results)}"
            for group, results in sorted(results_by_group.items())
        )
