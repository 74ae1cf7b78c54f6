"""Random training crops for the garment classifier.

Every class is also pasted on the same backgrounds, so that neither a background nor a pasted
edge reveals the class or its source dataset.
"""

import random
from collections import defaultdict
from pathlib import Path

import numpy as np
from augmentation import (
    FRAMING_RANGES,
    LETTERBOX_COLOR,
    Size,
    WornSample,
    crop_person,
    has_occurred,
    jitter_exposure,
    read_worn_samples,
)
from PIL import Image, ImageEnhance, ImageFilter, ImageOps
from scipy import ndimage

INPUT_SIZE = (160, 160)
# Worn items of at least this area also serve as cut-outs. They are the only source of bags.
MIN_WORN_AREAS = {"bag": 4000, "hat": 3000, "shoes": 3500}
COMPOSITE_PROBABILITIES = {"bag": 1.0, "other": 0.3, "shoes": 0.3, "hat": 0.25}
DEFAULT_COMPOSITE_PROBABILITY = 0.12
# COCO is the only source of rooms, furniture and appliances.
COCO_REPEAT_COUNT = 5
MIN_SURFACE_SIZE = 28


def create_cutout(image: Image.Image, mask: np.ndarray) -> Image.Image:
    alpha = Image.fromarray(mask).convert("L")
    cutout = Image.merge("RGBA", (*image.split(), alpha.filter(ImageFilter.BoxBlur(0.7))))
    return cutout.crop(alpha.getbbox())


def find_worn_cutout(sample: WornSample, label: str) -> Image.Image | None:
    """Return the largest piece of the class if it is large and fills much of its box."""
    components, _ = ndimage.label(np.asarray(sample.create_mask(label)))
    areas = np.bincount(components.ravel())[1:]
    if areas.max(initial=0) <= MIN_WORN_AREAS[label]:
        return None
    cutout = create_cutout(sample.image, components == areas.argmax() + 1)
    return cutout if areas.max() > 0.45 * cutout.width * cutout.height else None


def find_surface(image: Image.Image, mask: np.ndarray) -> np.ndarray | None:
    """Return the largest patch of bare floor, bed or wall that touches a corner of image."""
    occupied = ndimage.maximum_filter(mask, size=5)
    patches = []
    for turn_count in range(4):
        is_free = np.rot90(occupied, turn_count).cumsum(axis=0).cumsum(axis=1) == 0
        heights, widths = np.indices(is_free.shape)
        # The last factor prefers square patches to strips.
        scores = is_free * heights * widths * np.minimum(heights, widths)
        height, width = np.unravel_index(scores.argmax(), scores.shape)
        if min(height, width) >= MIN_SURFACE_SIZE:
            patches.append(np.rot90(image, turn_count)[:height, :width])
    return max(patches, key=np.size, default=None)


def trim_randomly(image: Image.Image, max_fraction: float) -> Image.Image:
    insets = np.random.uniform(0, max_fraction, 4) * (image.size * 2)
    return ImageOps.crop(image, tuple(insets.astype(int).tolist()))


def augment_crop(crop: Image.Image, label: str) -> Image.Image:
    """Return crop, randomly changed and letterboxed to INPUT_SIZE."""
    crop = ImageOps.contain(crop, INPUT_SIZE)
    if has_occurred(0.5):
        crop = ImageOps.mirror(crop)
    if label != "person":
        if has_occurred(0.3 if label in ("shoes", "other") else 0.05):
            crop = crop.rotate(random.choice([90, 270]), expand=True)
        if has_occurred(0.25):
            crop = Image.merge("RGB", random.sample(crop.split(), 3))
    crop = ImageEnhance.Sharpness(crop).enhance(random.uniform(0, 2))
    crop = ImageEnhance.Color(crop).enhance(random.uniform(0.6, 1.4))
    crop = ImageOps.pad(jitter_exposure(crop), INPUT_SIZE, color=LETTERBOX_COLOR)
    angle = random.gauss(0, 9) if has_occurred(0.5) else 0
    return crop.rotate(angle, Image.BILINEAR, fillcolor=LETTERBOX_COLOR)


class TrainingSet:
    """Holds garments/train, other/train, worn/train and masks of data_directory in memory."""

    def __init__(self, data_directory: Path) -> None:
        self.photos: dict[str, list[Image.Image]] = defaultdict(list)
        self.cutouts: dict[str, list[Image.Image]] = defaultdict(list)
        self.surfaces: list[np.ndarray] = []
        self.mask_directory = data_directory / "masks"
        self.people = read_worn_samples(data_directory / "worn/train")
        for path in sorted(data_directory.glob("garments/train/*/*.jpg")):
            self.add_photo(path, path.parent.name)
        for path in sorted(data_directory.glob("other/train/*.jpg")):
            self.add_photo(path, "other")
        for label in MIN_WORN_AREAS:
            cutouts = (find_worn_cutout(sample, label) for sample in self.people)
            self.cutouts[label].extend(cutout for cutout in cutouts if cutout is not None)

    def add_photo(self, path: Path, label: str) -> None:
        image = Image.open(path).convert("RGB")
        self.photos[label] += [image] * (COCO_REPEAT_COUNT if path.name.startswith("coco-") else 1)
        mask_path = self.mask_directory / f"{path.stem}.png"
        if not mask_path.exists():
            return
        mask = np.asarray(Image.open(mask_path).convert("L").resize(image.size)) > 127
        if mask.mean() > 0.08:
            self.cutouts[label].append(create_cutout(image, mask))
        if label != "other" and mask.mean() > 0.15:
            surface = find_surface(image, mask)
            if surface is not None:
                self.surfaces.append(surface)

    def create_surface(self, size: Size) -> Image.Image:
        patch = random.choice(self.surfaces)
        side = int(min(patch.shape[:2]) * random.uniform(1, 3))
        tiles = np.pad(patch, [(0, side), (0, side), (0, 0)], mode="symmetric")
        return Image.fromarray(tiles[:side, :side]).resize(size, Image.BILINEAR)

    def create_background(self, size: Size) -> Image.Image:
        [kind] = random.choices(["surface", "studio", "scene"], weights=[60, 12, 28])
        if kind == "surface":
            return self.create_surface(size)
        if kind == "studio":
            return Image.new("L", size, random.randint(215, 255)).convert("RGB")
        scene = trim_randomly(random.choice(self.photos["other"]), 0.45).resize(size)
        return scene.filter(ImageFilter.BoxBlur(random.uniform(0, 2)))

    def create_composite(self, label: str) -> Image.Image:
        cutout = ImageOps.contain(random.choice(self.cutouts[label]), INPUT_SIZE)
        cutout = ImageOps.expand(cutout, tuple(np.random.randint(2, 20, 4).tolist()))
        return Image.composite(cutout.convert("RGB"), self.create_background(cutout.size), cutout)

    def create_person(self) -> Image.Image:
        framing = random.choice(list(FRAMING_RANGES))
        crop = crop_person(random.choice(self.people), framing, INPUT_SIZE)
        if has_occurred(0.5):
            crop.replace_parts(self.create_background(crop.image.size), "background")
        return crop.image

    def create_crop(self, label: str) -> Image.Image:
        if label == "person":
            return self.create_person()
        if label == "other" and has_occurred(0.1):
            return self.create_surface((random.randint(50, 160), random.randint(50, 160)))
        if has_occurred(COMPOSITE_PROBABILITIES.get(label, DEFAULT_COMPOSITE_PROBABILITY)):
            return self.create_composite(label)
        return trim_randomly(random.choice(self.photos[label]), 0.33 if label == "other" else 0.13)
