"""Random training samples for the person parser."""

import random
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from PIL import Image, ImageOps

from .classes import UNKNOWN_TYPE, Part
from .figure import INPUT_SIZE, Photo, frame_figure, has_occurred, read_photo
from .garment_edits import edit_garments, paste_bag, remove_bag
from .scene_edits import add_phone, crop_randomly, replace_background, vary_light

LETTERBOX_COLOR = (128, 128, 128)
# Twice the output's resolution, which gives soft labels at the edges of parts.
PART_TARGET_SIZE = (96, 176)
TYPE_TARGET_SIZE = (48, 88)
FRAMING_WEIGHTS = {"full": 54, "footless": 18, "half": 12, "headless": 5, "legs": 7, "head": 4}
FABRIC_LABELS = ["t-shirt", "longsleeve", "dress", "shirt", "skirt"]
NO_PERSON_PROBABILITY = 0.04
PSEUDO_LABEL_WEIGHT = 0.7


@dataclass
class Sources:
    photos: list[Photo]
    photo_weights: list[float]
    fabric_photos: list[Image.Image]
    scenes: list[Image.Image]
    objects: list[Image.Image]


def read_images(directory: Path, pattern: str) -> list[Image.Image]:
    paths = sorted(directory.glob(pattern))
    return [ImageOps.contain(Image.open(path).convert("RGB"), (320, 320)) for path in paths]


def read_fabric(path: Path) -> Image.Image:
    image = Image.open(path).convert("RGB")
    box = np.multiply(image.size * 2, (0.33, 0.3, 0.67, 0.7))
    return image.resize((64, 64), Image.BILINEAR, tuple(box.tolist()))


def read_sources(data_directory: Path) -> Sources:
    """Photos without an outer layer are drawn twice as often, as it is rare indoors."""
    photos, photo_weights = [], []
    for split, weight in (("train", 1), ("tagged", PSEUDO_LABEL_WEIGHT)):
        for path in sorted((data_directory / "worn" / split).glob("*.jpg")):
            photos.append(read_photo(path))
            photo_weights.append(weight if photos[-1].has_part(Part.OUTER) else 2 * weight)
    garment_directory = data_directory / "garments/train"
    fabric_paths = [
        path for label in FABRIC_LABELS for path in sorted((garment_directory / label).iterdir())
    ]
    return Sources(
        photos,
        photo_weights,
        [read_fabric(path) for path in fabric_paths],
        read_images(data_directory / "other/train", "coco-*.jpg"),
        read_images(data_directory / "other/train", "*.jpg"),
    )


def create_empty_photo(sources: Sources) -> Photo:
    image = random.choice(random.choice([sources.scenes, sources.objects]))
    size = (INPUT_SIZE[0], random.randint(130, INPUT_SIZE[1]))
    return Photo(
        crop_randomly(image, size), Image.new("L", size), Image.new("L", size, UNKNOWN_TYPE)
    )


def create_person_photo(sources: Sources) -> Photo:
    [photo] = random.choices(sources.photos, sources.photo_weights)
    [framing] = random.choices(list(FRAMING_WEIGHTS), list(FRAMING_WEIGHTS.values()))
    figure = frame_figure(photo, framing)
    is_indoors = has_occurred(0.45)
    if is_indoors and has_occurred(0.6):
        remove_bag(figure)
    if has_occurred(0.8 if is_indoors else 0.35):
        edit_garments(figure, sources.fabric_photos)
    if not is_indoors and has_occurred(0.35):
        paste_bag(figure, frame_figure(random.choice(sources.photos), "full"))
    if is_indoors and has_occurred(0.4):
        add_phone(figure)
    if is_indoors and has_occurred(0.8):
        replace_background(figure, sources.scenes)
    pixels = vary_light(figure.pixels, is_indoors).clip(0, 255).astype(np.uint8)
    sleeve_index = UNKNOWN_TYPE if framing in ("head", "legs") else photo.sleeve_index
    return Photo(*map(Image.fromarray, (pixels, figure.parts, figure.types)), sleeve_index)


def create_sample(sources: Sources) -> Photo:
    """Return a letterboxed image of INPUT_SIZE with reduced labels."""
    is_empty = has_occurred(NO_PERSON_PROBABILITY)
    photo = create_empty_photo(sources) if is_empty else create_person_photo(sources)
    is_mirrored = has_occurred(0.5)
    angle = random.gauss(0, 3) if has_occurred(0.4) else 0

    def transform_layer(
        layer: Image.Image, method: int, fill: int | tuple[int, ...]
    ) -> Image.Image:
        layer = ImageOps.mirror(layer) if is_mirrored else layer
        return ImageOps.pad(layer.rotate(angle, method, fillcolor=fill), INPUT_SIZE, method, fill)

    types = transform_layer(photo.types, Image.NEAREST, UNKNOWN_TYPE)
    return Photo(
        transform_layer(photo.image, Image.BILINEAR, LETTERBOX_COLOR),
        transform_layer(photo.parts, Image.NEAREST, 0).resize(PART_TARGET_SIZE, Image.NEAREST),
        types.resize(TYPE_TARGET_SIZE, Image.NEAREST),
        photo.sleeve_index,
    )
