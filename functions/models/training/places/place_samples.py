"""Reads labels.tsv, and creates training views in which a grey silhouette replaces the person."""

import csv
import random
from pathlib import Path
from typing import NamedTuple

import numpy as np
from PIL import Image, ImageEnhance, ImageFilter, ImageOps

# In the order of SCENE_NAMES in common/scenes/sceneNames.ts.
INDOOR_SCENES = [
    *("bedroom", "living-room", "hallway", "fitting-room", "bathroom"),
    *("wardrobe", "office", "bar", "library"),
]
OUTDOOR_SCENES = [
    *("campus", "green-park", "crossing", "townhouse"),
    *("platform", "beach", "snow-street", "autumn-path"),
]
SCENES = INDOOR_SCENES + OUTDOOR_SCENES
INPUT_SIZE = (128, 160)
STORED_SIZE = (192, 240)
MASK_COLOR = (128, 128, 128)
# Covers the garment of a photo from the "garments" source, in fractions of the photo.
GARMENT_BOX = (0.17, 0.1, 0.83, 0.92)
# A crop with a shorter side than this fraction shows only whether it is indoors.
MIN_SCENE_CROP = 0.5


class Sample(NamedTuple):
    image: Image.Image
    # The scenes that are right for image.
    scenes: list[str]
    is_validation: bool
    # The person of a CCP photo, who is already grey in image.
    silhouette: Image.Image | None


def read_sample(row: dict[str, str], directories: dict[str, Path]) -> Sample:
    path = directories[row["source"]] / f"{row['name']}.jpg"
    image = Image.open(path).convert("RGB").resize(STORED_SIZE, Image.BICUBIC)
    silhouette = None
    if row["source"] == "ccp":
        is_person = np.asarray(Image.open(path.with_suffix(".png"))) > 0
        silhouette = Image.fromarray(is_person).convert("L").resize(STORED_SIZE, Image.NEAREST)
        silhouette = silhouette.filter(ImageFilter.MaxFilter(9))
        image.paste(MASK_COLOR, mask=silhouette)
    elif row["source"] == "garments":
        image.paste(MASK_COLOR, [round(side) for side in np.multiply(GARMENT_BOX, STORED_SIZE * 2)])
    scenes = INDOOR_SCENES if row["scenes"] == "indoor" else row["scenes"].split("|")
    return Sample(image, scenes, row["split"] == "validation", silhouette)


def read_samples(directories: dict[str, Path]) -> list[Sample]:
    """Return every row of labels.tsv. directories maps each source to the path of its photos."""
    with (Path(__file__).parent / "labels.tsv").open() as labels_file:
        return [read_sample(row, directories) for row in csv.DictReader(labels_file, delimiter="\t")]


def crop_randomly(image: Image.Image, fraction: float) -> Image.Image:
    width = image.width * fraction * random.uniform(0.7, 1)
    height = image.height * fraction * random.uniform(0.85, 1)
    left, top = random.uniform(0, image.width - width), random.uniform(0, image.height - height)
    return image.resize(INPUT_SIZE, Image.BILINEAR, (left, top, left + width, top + height))


def draw_silhouette(image: Image.Image, silhouette: Image.Image) -> None:
    """Cover image with silhouette, at a scale between a full-length and a waist-up photo."""
    scale = random.choice([0.8, 1, 1, 1.1, 1.3, 1.6, 2])
    width, height = round(image.width * scale * random.uniform(0.8, 1.3)), round(image.height * scale)
    left = round((image.width - width) / 2 + random.gauss(0, 0.07) * image.width)
    top = max(image.height - height, 0) - random.randrange(image.height // 10)
    image.paste(MASK_COLOR, (left, top), silhouette.resize((width, height), Image.NEAREST))


def recolor_foliage(image: Image.Image) -> Image.Image:
    """Turn the greens of image orange, because the labelled photos include few autumn ones."""
    pixels = np.array(image.convert("HSV"))
    is_green = (pixels[..., 0] > 35) & (pixels[..., 0] < 120)
    pixels[is_green, 0] = pixels[is_green, 0] // 5 + random.randint(2, 14)
    pixels[is_green, 1] = np.minimum(pixels[is_green, 1] * 1.4, 255)
    return Image.fromarray(pixels, "HSV").convert("RGB")


def jitter_colors(image: Image.Image) -> Image.Image:
    is_masked = np.all(np.asarray(image) == MASK_COLOR, axis=2)
    for enhancer in (ImageEnhance.Brightness, ImageEnhance.Contrast, ImageEnhance.Color):
        image = enhancer(image).enhance(random.uniform(0.7, 1.3))
    # CCP's streets are out of focus, which must not become the sign of a street.
    if random.random() < 0.3:
        image = image.filter(ImageFilter.GaussianBlur(random.uniform(0.3, 1.2)))
    pixels = np.asarray(image) * np.random.uniform(0.92, 1.08, 3)
    pixels[is_masked] = MASK_COLOR
    return Image.fromarray(pixels.clip(0, 255).astype(np.uint8))


def create_view(sample: Sample, silhouettes: list[Image.Image]) -> tuple[Image.Image, list[str]]:
    """Return an augmented model input of sample, and the scenes that are right for it."""
    image, scenes = sample.image, sample.scenes
    if scenes == ["green-park"] and random.random() < 0.2:
        image, scenes = recolor_foliage(image), ["autumn-path"]
    has_person = sample.silhouette is not None
    fraction = random.uniform(0.6 if has_person else 0.3, 1.15)
    image = jitter_colors(crop_randomly(image, min(fraction, 1)))
    if fraction < MIN_SCENE_CROP:
        scenes = INDOOR_SCENES if scenes[0] in INDOOR_SCENES else OUTDOOR_SCENES
    if random.random() < (0.15 if has_person else 0.85):
        draw_silhouette(image, random.choice(silhouettes))
    return ImageOps.mirror(image) if random.random() < 0.5 else image, scenes
