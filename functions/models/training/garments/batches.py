"""The views and scenes of one training step."""

from dataclasses import dataclass

from torch import Tensor
from trainer import create_batch

from .backgrounds import BackgroundSampler
from .photos import Photo
from .prepare_targets import Targets
from .scenes import Scene, SceneSampler
from .view_loss import TargetBuilder
from .views import ViewSampler, create_scene_views

VIEW_BATCH_SIZE = 24
SCENE_BATCH_SIZE = 2


@dataclass
class Batch:
    view_images: Tensor
    view_targets: dict[str, Tensor]
    scene_images: Tensor
    scenes: list[Scene]


class BatchSampler:
    def __init__(self, photos: list[Photo], targets_by_key: dict[str, Targets]) -> None:
        backgrounds = BackgroundSampler(photos)
        self.view_sampler = ViewSampler(photos, backgrounds)
        self.scene_sampler = SceneSampler(photos, backgrounds)
        self.target_builder = TargetBuilder(targets_by_key)

    def sample_batch(self) -> Batch:
        scenes = [self.scene_sampler.sample_scene() for _ in range(SCENE_BATCH_SIZE)]
        views = create_scene_views(scenes)
        views += [self.view_sampler.sample_view() for _ in range(VIEW_BATCH_SIZE - len(views))]
        return Batch(
            create_batch([view.image for view in views]),
            self.target_builder.create_targets(views),
            create_batch([scene.image for scene in scenes]),
            scenes,
        )
