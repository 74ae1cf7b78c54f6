"""The classification heads and the instance decoder, on the shared backbone."""

from pathlib import Path

import torch
from backbone import PretrainedConvolution, create_head_layer, read_layers, upsample_features
from student_network import FEATURE_CHANNEL_COUNTS, FeatureMaps, StudentBackbone, export_onnx
from torch import Tensor, nn
from torch.nn import functional

from .classes import CATEGORIES, CLASSES_BY_ATTRIBUTE, ORIENTATION_COUNT
from .scenes import SCENE_SIZE
from .views import VIEW_SIZE

EXPANSION_LAYER_INDEX = 51
POOLED_LENGTH = 960
SPATIAL_LENGTH = 192
TEXTURE_LENGTH = 192
STATISTIC_COUNT = 2 * sum(FEATURE_CHANNEL_COUNTS[:-1])
PROJECTION_LENGTH = 256
VECTOR_LENGTH = 8
DECODER_WIDTH = 96
CLASS_COUNTS = {name: len(classes) for name, classes in CLASSES_BY_ATTRIBUTE.items()} | {
    "orientation": ORIENTATION_COUNT
}
CHANNEL_COUNTS_BY_MAP = {
    "foreground": 1,
    "boundary": 1,
    "category": len(CATEGORIES),
    "vector": VECTOR_LENGTH,
}


def summarize_maps(feature_maps: FeatureMaps) -> tuple[Tensor, Tensor]:
    """Return the input of the heads: stride32, and statistics of the finer maps' central halves."""
    statistics = []
    for stride, maps in zip((4, 8, 16), feature_maps):
        margin = VIEW_SIZE[0] // stride // 4
        center = maps[:, :, margin:-margin, margin:-margin]
        mean = center.mean((2, 3), keepdim=True)
        statistics += [mean.flatten(1), (center - mean).abs().mean((2, 3))]
    return feature_maps.stride32, torch.cat(statistics, 1)


class Heads(nn.Module):
    """Classifies a view from its pooled features, their layout, and statistics of its texture."""

    def __init__(self, movenet_directory: Path) -> None:
        super().__init__()
        kernel, bias = read_layers(movenet_directory)[EXPANSION_LAYER_INDEX]
        expansion_layer = (kernel[..., :POOLED_LENGTH], bias[:POOLED_LENGTH])
        self.expansion = nn.Sequential(PretrainedConvolution(expansion_layer), nn.ReLU())
        self.spatial = nn.Sequential(
            create_head_layer(FEATURE_CHANNEL_COUNTS[-1], 48),
            nn.Flatten(),
            nn.Dropout(0.1),
            nn.Linear(48 * (VIEW_SIZE[0] // 32) * (VIEW_SIZE[1] // 32), SPATIAL_LENGTH),
            nn.ReLU(),
        )
        self.texture = nn.Sequential(
            nn.BatchNorm1d(STATISTIC_COUNT), nn.Linear(STATISTIC_COUNT, TEXTURE_LENGTH), nn.ReLU()
        )
        feature_count = POOLED_LENGTH + SPATIAL_LENGTH + TEXTURE_LENGTH
        self.output = nn.Sequential(
            nn.Dropout(0.15), nn.Linear(feature_count, sum(CLASS_COUNTS.values()))
        )
        self.projection = nn.Linear(POOLED_LENGTH, PROJECTION_LENGTH)

    def compute_logits(
        self, stride32: Tensor, statistics: Tensor
    ) -> tuple[dict[str, Tensor], Tensor]:
        """Return the logits by head, and the estimate of the teacher's embedding."""
        pooled = self.expansion(stride32).mean((2, 3))
        logits = self.output(torch.cat([pooled, self.spatial(stride32), self.texture(statistics)], 1))
        logits_by_head = dict(zip(CLASS_COUNTS, logits.split(list(CLASS_COUNTS.values()), 1)))
        return logits_by_head, self.projection(pooled)

    def forward(self, *feature_maps: Tensor) -> Tensor:
        """Return the probabilities of every head, in the order of CLASS_COUNTS."""
        logits_by_head, _ = self.compute_logits(*summarize_maps(FeatureMaps(*feature_maps)))
        return torch.cat([logits.softmax(1) for logits in logits_by_head.values()], 1)


class AttentionBlock(nn.Module):
    """Lets every cell of a feature map read every other."""

    def __init__(self, head_count: int) -> None:
        super().__init__()
        self.head_count = head_count
        self.projection = nn.Sequential(
            nn.BatchNorm2d(DECODER_WIDTH), nn.Conv2d(DECODER_WIDTH, 3 * DECODER_WIDTH, 1)
        )
        self.mixer = nn.Sequential(
            create_head_layer(2 * DECODER_WIDTH, 2 * DECODER_WIDTH),
            nn.Conv2d(2 * DECODER_WIDTH, DECODER_WIDTH, 1),
        )

    def forward(self, features: Tensor) -> Tensor:
        heads = self.projection(features).flatten(2).unflatten(1, (3 * self.head_count, -1))
        queries, keys, values = heads.transpose(2, 3).contiguous().chunk(3, 1)
        context = functional.scaled_dot_product_attention(queries, keys, values)
        context = context.transpose(2, 3).reshape(features.shape)
        return features + self.mixer(torch.cat([features, context], 1))


def create_coordinates(stride: int) -> Tensor:
    """Return x and y, from -1 to 1, of a scene's cells at stride."""
    axes = [torch.linspace(-1, 1, length // stride) for length in SCENE_SIZE]
    return torch.stack(torch.meshgrid(*axes, indexing="xy"))[None]


class InstanceDecoder(nn.Module):
    """Predicts CHANNEL_COUNTS_BY_MAP at stride 4. The vectors of one garment are close together."""

    def __init__(self) -> None:
        super().__init__()
        widths = (16, 40, DECODER_WIDTH, DECODER_WIDTH)
        self.laterals = nn.ModuleList(map(create_head_layer, FEATURE_CHANNEL_COUNTS, widths))
        self.position = nn.Conv2d(2, DECODER_WIDTH, 1)
        self.stage32 = nn.Sequential(AttentionBlock(4), AttentionBlock(4))
        self.stage16 = nn.Sequential(
            create_head_layer(DECODER_WIDTH, DECODER_WIDTH, 3),
            AttentionBlock(2),
            create_head_layer(DECODER_WIDTH, 40, 3),
        )
        self.stage8 = nn.Sequential(create_head_layer(40, 40, 3), create_head_layer(40, 16, 3))
        self.stage4 = create_head_layer(16, 16, 3)
        self.coarse_output = nn.Conv2d(40, sum(CHANNEL_COUNTS_BY_MAP.values()), 1)
        self.fine_output = nn.Conv2d(16, sum(CHANNEL_COUNTS_BY_MAP.values()), 1)

    def compute_maps(self, *feature_maps: Tensor) -> list[Tensor]:
        lateral = FeatureMaps(*(layer(maps) for layer, maps in zip(self.laterals, feature_maps)))
        features = self.stage32(lateral.stride32 + self.position(create_coordinates(32)))
        positions = self.position(create_coordinates(16))
        features = lateral.stride16 + upsample_features(features) + positions
        coarse = self.stage16(features)
        features = self.stage8(lateral.stride8 + upsample_features(coarse))
        features = self.stage4(lateral.stride4 + upsample_features(features))
        output = self.fine_output(features) + upsample_features(self.coarse_output(coarse), 4)
        *logits, vector = output.split(list(CHANNEL_COUNTS_BY_MAP.values()), 1)
        # The first two components are offsets from the cell's position.
        positions = vector[:, :2] + 1.5 * create_coordinates(4)
        return [*logits, torch.cat([positions, vector[:, 2:]], 1)]

    def forward(self, *feature_maps: Tensor) -> Tensor:
        """Return the planes of CHANNEL_COUNTS_BY_MAP: probabilities, then the vectors."""
        foreground, boundary, category, vector = self.compute_maps(*feature_maps)
        return torch.cat([foreground.sigmoid(), boundary.sigmoid(), category.softmax(1), vector], 1)


class GarmentNetwork(nn.Module):
    def __init__(self, movenet_directory: Path) -> None:
        super().__init__()
        self.backbone = StudentBackbone(movenet_directory)
        self.heads = Heads(movenet_directory)
        self.decoder = InstanceDecoder()

    def forward(
        self, views: Tensor, scenes: Tensor
    ) -> tuple[tuple[dict[str, Tensor], Tensor], list[Tensor]]:
        """Return what the losses need: the heads' outputs for views, and the maps of scenes."""
        return self.classify_views(views), self.decoder.compute_maps(*self.backbone(scenes))

    def classify_views(self, views: Tensor) -> tuple[dict[str, Tensor], Tensor]:
        return self.heads.compute_logits(*summarize_maps(self.backbone(views)))

    @torch.no_grad()
    def export_models(self, output_directory: Path) -> None:
        view, scene = (torch.zeros(1, 3, *size[::-1]) for size in (VIEW_SIZE, SCENE_SIZE))
        export_onnx(
            self.backbone,
            {"image": view},
            list(FeatureMaps._fields),
            output_directory / "garment-backbone.onnx",
            dynamic_axes=(2, 3),
        )
        export_onnx(
            self.heads,
            self.backbone(view)._asdict(),
            ["probabilities"],
            output_directory / "garment-heads.onnx",
        )
        export_onnx(
            self.decoder,
            self.backbone(scene)._asdict(),
            ["planes"],
            output_directory / "garment-decoder.onnx",
        )
