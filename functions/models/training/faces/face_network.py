"""The network of face-traits.onnx."""

import copy
from pathlib import Path

import torch
from backbone import create_head_layer
from student_network import FEATURE_CHANNEL_COUNTS, FeatureMaps, StudentBackbone
from torch import Tensor, nn
from torch.nn import functional

from faces.face_canvas import CANVAS_SIDE
from faces.face_labels import NO_YES, TRAIT_CLASSES

INPUT_SIZE_PX = 160
# In face sizes.
INPUT_SIDE = 2.7
# The input's resolution at its centre over its mean resolution. One pass then resolves both thin
# frames and the outline of long hair.
CENTER_MAGNIFICATION = 1.7
OUTPUT_CLASSES = {**TRAIT_CLASSES, "is_face": NO_YES}
BAND_COUNT = 5
# Channels of the colour branch, and of the branches on stride8, stride16 and stride32.
BRANCH_CHANNEL_COUNTS = (32, 48, 96, 160)


def create_sampling_grid() -> Tensor:
    """Return the canvas position, from -1 to 1, of each input pixel as (1, row, column, xy)."""
    uniform = torch.linspace(-1, 1, INPUT_SIZE_PX)
    slope = 1 / CENTER_MAGNIFICATION
    positions = (slope * uniform + (1 - slope) * uniform**3) * INPUT_SIDE / CANVAS_SIDE
    return torch.stack(torch.meshgrid(positions, positions, indexing="xy"), 2)[None]


def sample_canvases(canvases: Tensor, grids: Tensor) -> Tensor:
    return functional.grid_sample(canvases, grids, align_corners=False)


def pool_bands(features: Tensor, side_length: int) -> Tensor:
    """Average each horizontal band's centre, and its left and right cells in mirrored pairs."""
    cells = functional.avg_pool2d(features, side_length // BAND_COUNT)
    return ((cells + cells.flip(3)) / 2)[..., : (BAND_COUNT + 1) // 2].flatten(1)


class TraitHead(nn.Module):
    def __init__(self, embedding_size: int) -> None:
        super().__init__()
        color_count, *map_counts = BRANCH_CHANNEL_COUNTS
        # The backbone's later layers keep little of the colours of skin and hair.
        self.color_branch = nn.Sequential(
            nn.AvgPool2d(4),
            create_head_layer(3, color_count),
            create_head_layer(color_count, color_count),
        )
        self.map_branches = nn.ModuleList(
            map(create_head_layer, FEATURE_CHANNEL_COUNTS[1:], map_counts)
        )
        feature_count = sum(BRANCH_CHANNEL_COUNTS) * BAND_COUNT * (BAND_COUNT + 1) // 2
        self.class_counts = [len(classes) for classes in OUTPUT_CLASSES.values()]
        self.output = nn.Sequential(
            nn.Dropout(0.25), nn.Linear(feature_count, sum(self.class_counts) + embedding_size)
        )

    def remove_embedding(self) -> None:
        """Drop the weights that only training needs."""
        linear, class_count = self.output[1], sum(self.class_counts)
        linear.weight = nn.Parameter(linear.weight[:class_count].clone())
        linear.bias = nn.Parameter(linear.bias[:class_count].clone())

    def forward(self, images: Tensor, maps: FeatureMaps) -> tuple[Tensor, ...]:
        branches = zip((self.color_branch, *self.map_branches), (images, *maps[1:]), (4, 8, 16, 32))
        pooled = [
            pool_bands(branch(values), INPUT_SIZE_PX // stride)
            for branch, values, stride in branches
        ]
        outputs = self.output(torch.cat(pooled, 1) / 4)
        class_count = sum(self.class_counts)
        return *outputs[:, :class_count].split(self.class_counts, 1), outputs[:, class_count:]


class FaceNetwork(nn.Module):
    """Maps sampled inputs to the logits of OUTPUT_CLASSES, then the teacher's embedding."""

    def __init__(self, movenet_directory: Path, embedding_size: int) -> None:
        super().__init__()
        self.backbone = StudentBackbone(movenet_directory)
        self.head = TraitHead(embedding_size)

    def forward(self, images: Tensor) -> tuple[Tensor, ...]:
        return self.head(images, self.backbone(images))


class CanvasClassifier(nn.Module):
    """Maps one canvas to the concatenated probabilities of OUTPUT_CLASSES, mirror-averaged."""

    def __init__(self, network: FaceNetwork) -> None:
        super().__init__()
        self.network = copy.deepcopy(network)
        self.network.head.remove_embedding()
        self.register_buffer("grid", create_sampling_grid())

    def forward(self, canvas: Tensor) -> Tensor:
        image = sample_canvases(canvas, self.grid)
        *logits, _ = self.network(torch.cat([image, image.flip(3)]))
        return torch.cat([values.softmax(1).mean(0) for values in logits])
