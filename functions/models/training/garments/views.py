"""Training images of the classification heads: one subject, as the server shows it to them."""

import itertools
import random
from collections import Counter
from dataclasses import dataclass

import numpy as np
from PIL import Image, ImageOps

from .backgrounds import BackgroundSampler
from .classes import CLOTH_CATEGORIES
from .photos import Photo
from .prepare_targets import crop_fabric
from .scenes import Scene
from .transforms import (
    crop_randomly,
    has_occurred,
    jitter_colors,
    paste_cutout,
    rotate_cutout,
    sample_cutout,
    shuffle_channels,
    stretch_randomly,
    tint_image,
)

VIEW_SIZE = (160, 160)
LETTERBOX_COLOR = (128, 128, 128)
WEIGHTS_BY_CATEGORY = {
    "top": 25,
    "bottom": 14,
    "outer": 11,
    "dress": 8,
    "shoes": 12,
    "bag": 6,
    "accessory": 8,
    "person": 7,
    "other": 30,
}
# Photos that people took count more than catalogue photos of the same type.
WEIGHTS_BY_SOURCE = {"clothing": 6, "gso": 2.5, "other": 2.5, "coco": 2.5, "things": 1.8}
# The photos of one contributor share a floor, so each counts less the more there are.
CONTRIBUTOR_EXPONENT = 0.15
# Without oversampling, these classes are too rare ever to be the likeliest.
RARE_LABELS = {"fit": {"loose", "cropped"}, "knit": {"textured"}}
RARE_LABEL_WEIGHT = 3
# The share of a person's height that a view shows, from the crown.
PERSON_HEIGHT_RANGES = [(1, 1), (0.4, 0.8), (0.25, 0.4), (0.15, 0.28)]
FABRIC_PROBABILITY = 0.1
GREYSCALE_PROBABILITY = 0.06
# The THINGS photos are greyscale, which must not be what marks them as no clothing.
TINT_PROBABILITY = 0.8
# The share of composites on a plain colour: the letterbox of an isolated view, or a shop's white.
WEIGHTS_BY_BACKDROP = {LETTERBOX_COLOR: 35, (255, 255, 255): 10, None: 55}
CUTOUT_PROBABILITIES_BY_SOURCE = {
    "abo": 0.75,
    "abo-glasses": 1,
    "gso": 1,
    "worn-bag": 1,
    "clothing": 0.55,
}


@dataclass
class View:
    """A view of several garments has no photo, and a fabric view shows only the pattern."""

    photo: Photo | None
    image: Image.Image
    # Counter-clockwise quarter turns.
    turn_count: int = 0
    is_fabric: bool = False
    # True when the image no longer shows the fabric's shade, or the surroundings that reveal it.
    is_recolored: bool = False


def has_rare_label(photo: Photo) -> bool:
    return any(
        classes.intersection(photo.labels.get(name, [])) for name, classes in RARE_LABELS.items()
    )


def compute_sampling_weights(photos: list[Photo]) -> list[float]:
    """Give each category its weight, and each type a share that grows slower than its size."""
    type_counts = Counter(photo.labels["type"][0] for photo in photos)
    contributor_counts = Counter(photo.contributor for photo in photos if photo.contributor)
    weights = [
        WEIGHTS_BY_SOURCE.get(photo.source, 1)
        * (RARE_LABEL_WEIGHT if has_rare_label(photo) else 1)
        / type_counts[photo.labels["type"][0]] ** 0.4
        / contributor_counts.get(photo.contributor, 1) ** CONTRIBUTOR_EXPONENT
        for photo in photos
    ]
    totals: dict[str, float] = dict.fromkeys(WEIGHTS_BY_CATEGORY, 0)
    for photo, weight in zip(photos, weights):
        totals[photo.category] += weight
    return [
        weight * WEIGHTS_BY_CATEGORY[photo.category] / totals[photo.category]
        for photo, weight in zip(photos, weights)
    ]


def crop_person(photo: Photo, backgrounds: BackgroundSampler) -> Image.Image:
    """Return the whole person, the upper body or the head, at times on another background."""
    image, labels = photo.load_image(), Image.open(photo.path.with_suffix(".png"))
    _, top, _, bottom = labels.getbbox()
    height = (bottom - top) * random.uniform(*random.choice(PERSON_HEIGHT_RANGES))
    left, _, right, _ = labels.crop((0, top, labels.width, top + height)).getbbox()
    margins = np.random.uniform(0, 0.12 * height, 4) * (-1, -1, 1, 1)
    box = np.clip((left, top, right, top + height) + margins, 0, image.size * 2)
    person = image.crop(box)
    if has_occurred(0.5):
        return person
    mask = labels.crop(box).point(lambda label: 255 * (label > 0))
    return Image.composite(person, backgrounds.sample_background(person.size), mask)


def crop_subject(photo: Photo) -> Image.Image:
    max_fraction = 0.28 if photo.category == "other" else 0.12
    image = crop_randomly(photo.load_image(is_reduced=True), max_fraction)
    if photo.source == "things" and has_occurred(TINT_PROBABILITY):
        return tint_image(image)
    return image


def letterbox_image(image: Image.Image) -> Image.Image:
    return ImageOps.pad(image, VIEW_SIZE, Image.BILINEAR, LETTERBOX_COLOR)


def create_scene_views(scenes: list[Scene]) -> list[View]:
    """Return a view of the first scene that has several garments, if any."""
    for scene in scenes:
        if len(scene.categories) > 1:
            margins = np.random.uniform(0, 30, 4) * (-1, -1, 1, 1)
            box = np.clip(scene.instances.getbbox() + margins, 0, scene.image.size * 2)
            return [View(None, letterbox_image(scene.image.crop(box)))]
    return []


class ViewSampler:
    def __init__(self, photos: list[Photo], backgrounds: BackgroundSampler) -> None:
        self.photos = [
            photo
            for photo in photos
            if CUTOUT_PROBABILITIES_BY_SOURCE.get(photo.source) != 1 or photo.cutouts
        ]
        self.cumulative_weights = list(itertools.accumulate(compute_sampling_weights(self.photos)))
        self.backgrounds = backgrounds

    def create_composite(self, photo: Photo) -> Image.Image:
        """Return a cut-out on a plain colour, or on a background with a margin."""
        degrees = random.gauss(0, 7 if photo.category in CLOTH_CATEGORIES else 20)
        cutout = rotate_cutout(sample_cutout(photo, fold_probability=0.15), degrees)
        cutout = ImageOps.contain(cutout, VIEW_SIZE, Image.BILINEAR)
        margins = (np.random.uniform(0.02, random.choice([0.1, 0.1, 0.3]), 4) * 160).astype(int)
        size = tuple((cutout.size + margins[:2] + margins[2:]).tolist())
        position = tuple(margins[:2].tolist())
        [backdrop] = random.choices(list(WEIGHTS_BY_BACKDROP), WEIGHTS_BY_BACKDROP.values())
        if backdrop:
            canvas = Image.new("RGB", size, backdrop)
            canvas.paste(cutout, position, cutout)
        else:
            canvas = self.backgrounds.sample_background(size)
            paste_cutout(canvas, cutout, position)
        return canvas

    def sample_view(self) -> View:
        [photo] = random.choices(self.photos, cum_weights=self.cumulative_weights)
        is_fabric = photo.category in CLOTH_CATEGORIES and has_occurred(FABRIC_PROBABILITY)
        cutout_probability = CUTOUT_PROBABILITIES_BY_SOURCE.get(photo.source, 0)
        is_composite = has_occurred(cutout_probability) and bool(photo.cutouts)
        is_greyscale = has_occurred(GREYSCALE_PROBABILITY)
        if is_fabric:
            image = crop_fabric(crop_randomly(photo.load_image(), 0.08), random.uniform(0.4, 0.65))
        elif photo.source == "worn":
            image = crop_person(photo, self.backgrounds)
        elif is_composite:
            image = self.create_composite(photo)
        else:
            image = crop_subject(photo)
        image = ImageOps.contain(stretch_randomly(image, 0.07), VIEW_SIZE, Image.BILINEAR)
        image = ImageOps.mirror(image) if has_occurred(0.5) else image
        image = shuffle_channels(image) if has_occurred(0.15) else image
        turn_count = random.choice([0, 0, 1, 2, 3])
        image = jitter_colors(image, is_greyscale)
        image = letterbox_image(image.rotate(90 * turn_count, expand=True))
        if has_occurred(0.3):
            image = image.rotate(random.gauss(0, 8), Image.BILINEAR, fillcolor=LETTERBOX_COLOR)
        return View(photo, image, turn_count, is_fabric, is_composite or is_greyscale)
