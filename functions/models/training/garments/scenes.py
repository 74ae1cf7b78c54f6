"""Training images of the instance decoder: up to six garments, with a garment index per pixel."""

import random

import numpy as np
from PIL import Image, ImageEnhance, ImageFilter, ImageOps

from .backgrounds import BackgroundSampler, Size
from .photos import Photo
from .prepare_cutouts import load_garment_mask
from .transforms import has_occurred, jitter_colors, paste_cutout, rotate_cutout, sample_cutout

SCENE_SIZE = (192, 256)
MIN_VISIBLE_SHARE = 0.45
MIN_VISIBLE_AREA = 200
WEIGHTS_BY_LAYOUT = {"photo": 16, "photo_with_items": 9, "outfit": 24, "row": 14, "scatter": 37}
WEIGHTS_BY_CATEGORY = {
    "top": 30,
    "bottom": 22,
    "outer": 11,
    "dress": 8,
    "shoes": 14,
    "bag": 7,
    "accessory": 8,
}
RELATIVE_LENGTHS_BY_CATEGORY = {
    "top": 1,
    "bottom": 1.05,
    "outer": 1.05,
    "dress": 1.15,
    "shoes": 0.6,
    "bag": 0.6,
    "accessory": 0.45,
    "other": 0.35,
}
# Repeats a photographed garment, so that catalogue products do not outnumber it.
PHOTOGRAPHED_REPEAT_COUNT = 5


def sample_key(weights: dict[str, int]) -> str:
    return random.choices(list(weights), list(weights.values()))[0]


class Scene:
    """In instances, 0 is the background and n is the garment of categories[n - 1]."""

    def __init__(self, image: Image.Image) -> None:
        self.image = image
        self.instances = Image.new("L", image.size)
        self.categories: list[str] = []
        self.full_areas: list[int] = []

    def add_mask(self, mask: Image.Image, category: str, position: Size = (0, 0)) -> None:
        if category != "other":
            self.categories.append(category)
            self.full_areas.append(np.count_nonzero(mask))
        self.instances.paste(0 if category == "other" else len(self.categories), position, mask)

    def add_cutout(self, cutout: Image.Image, category: str, center: np.ndarray) -> None:
        left, top = (center - np.divide(cutout.size, 2)).astype(int).tolist()
        paste_cutout(self.image, cutout, (left, top))
        mask = Image.fromarray(np.asarray(cutout.getchannel("A")) > 127)
        self.add_mask(mask, category, (left, top))

    def add_at_free_position(self, cutout: Image.Image, category: str) -> None:
        """Paste cutout at the least occupied of a few random positions."""
        half_size = np.divide(cutout.size, 2)
        centers = 0.8 * half_size + np.random.rand(random.choice([3, 6, 12]), 2) * (
            self.image.size - 1.6 * half_size
        )
        boxes = np.hstack([centers - half_size, centers + half_size]).tolist()
        overlaps = [np.count_nonzero(self.instances.crop(box)) for box in boxes]
        self.add_cutout(cutout, category, centers[np.argmin(overlaps)])

    def are_garments_visible(self) -> bool:
        areas = self.instances.histogram()[1:]
        return all(
            area >= max(MIN_VISIBLE_AREA, MIN_VISIBLE_SHARE * full_area)
            for area, full_area in zip(areas, self.full_areas)
        )


class SceneSampler:
    def __init__(self, photos: list[Photo], backgrounds: BackgroundSampler) -> None:
        self.backgrounds = backgrounds
        self.masked_photos = [photo for photo in photos if photo.has_mask and photo.cutouts]
        self.photos_by_category: dict[str, list[Photo]] = {}
        for photo in photos:
            if photo.cutouts and photo.labels["type"][0] not in ("jewellery", "necklace", "beads"):
                repeat_count = PHOTOGRAPHED_REPEAT_COUNT if photo.has_mask else 1
                category_photos = self.photos_by_category.setdefault(photo.category, [])
                category_photos += [photo] * repeat_count

    def sample_garment(self, category: str, length: float, degree_deviation: float) -> Image.Image:
        cutout = sample_cutout(random.choice(self.photos_by_category[category]), 0.2)
        scale = length * RELATIVE_LENGTHS_BY_CATEGORY[category] / max(cutout.size)
        size = np.multiply(cutout.size, scale * np.random.uniform(0.8, 1.2, 2)).clip(8)
        cutout = cutout.resize(size.astype(int).tolist(), Image.BILINEAR)
        cutout = ImageEnhance.Brightness(cutout).enhance(random.uniform(0.65, 1.35))
        return rotate_cutout(cutout, random.gauss(0, degree_deviation))

    def create_photo_scene(self, size: Size) -> Scene:
        photo = random.choice(self.masked_photos)
        image = photo.load_image(is_reduced=True)
        mask = Image.fromarray(load_garment_mask(photo, image.size))
        margins = np.random.uniform(0, 0.12, 4) * (1, 1, -1, -1)
        box = ((margins + (0, 0, 1, 1)) * (image.size * 2)).tolist()
        scene = Scene(image.resize(size, Image.BILINEAR, box))
        scene.add_mask(mask.resize(size, Image.NEAREST, box), photo.category)
        return scene

    def create_empty_scene(self, size: Size) -> Scene:
        """A second surface, such as a rug, has a pasted outline but is not a garment."""
        scene = Scene(self.backgrounds.sample_background(size))
        if has_occurred(0.25):
            surface = self.backgrounds.sample_background(np.random.randint(150, 280, 2).tolist())
            surface = rotate_cutout(surface.convert("RGBA"), random.gauss(0, 12))
            scene.add_cutout(surface, "other", np.random.uniform(0.1, 0.9, 2) * size)
        return scene

    def add_items(self, scene: Scene, categories: list[str], length: float) -> None:
        for category in sorted(categories, key=RELATIVE_LENGTHS_BY_CATEGORY.get, reverse=True):
            cutout = self.sample_garment(category, length, random.choice([8, 20, 90]))
            scene.add_at_free_position(cutout, category)

    def add_outfit(self, scene: Scene) -> None:
        """Add a top that meets a bottom at the waist, and small items."""
        length = scene.image.height * random.uniform(0.4, 0.62)
        top_category = random.choice(["top", "top", "top", "outer"])
        top = self.sample_garment(top_category, length, 8)
        bottom = self.sample_garment("bottom", length, 10)
        top_center = np.array([scene.image.width * random.uniform(0.33, 0.67), top.height * 0.5])
        offset = (random.gauss(0, 10), top.height * random.uniform(0.2, 0.52) + bottom.height / 2)
        layers = [(top, top_category, top_center), (bottom, "bottom", top_center + offset)]
        for layer in random.sample(layers, 2):
            scene.add_cutout(*layer)
        probabilities = {"shoes": 0.6, "bag": 0.25, "accessory": 0.3, "outer": 0.15}
        categories = [name for name, value in probabilities.items() if has_occurred(value)]
        self.add_items(scene, categories, length)

    def add_row(self, scene: Scene) -> None:
        """Add garments side by side, often of one category."""
        count = random.choice([2, 2, 3, 3, 4])
        shared_category = random.choice(["top", "bottom", None, None])
        length = scene.image.width / count * random.uniform(1.1, 1.7)
        for index in random.sample(range(count), count):
            category = shared_category or sample_key(WEIGHTS_BY_CATEGORY)
            center = np.array([(index + random.uniform(0.4, 0.6)) / count, random.gauss(0.5, 0.08)])
            cutout = self.sample_garment(category, length, 8)
            scene.add_cutout(cutout, category, center * scene.image.size)

    def create_scene(self, layout: str, size: Size) -> Scene:
        is_photo = layout.startswith("photo")
        scene = self.create_photo_scene(size) if is_photo else self.create_empty_scene(size)
        if layout == "outfit":
            self.add_outfit(scene)
        elif layout == "row":
            self.add_row(scene)
        elif layout != "photo":
            count = random.choice([1, 2] if is_photo else [1, 2, 2, 3, 3, 3, 4, 4, 5, 6])
            length = min(size) * random.uniform(0.85, 1.25) / (count + 2 * is_photo) ** 0.42
            self.add_items(scene, [sample_key(WEIGHTS_BY_CATEGORY) for _ in range(count)], length)
        if layout != "photo" and has_occurred(0.2):
            self.add_items(scene, ["other"], min(size) * 0.7)
        return scene

    def sample_scene(self) -> Scene:
        """Return a scene of SCENE_SIZE, in any of the four orientations."""
        layout = sample_key(WEIGHTS_BY_LAYOUT)
        [turn_count] = random.choices(range(4), [3, 4, 1, 2] if layout == "row" else [6, 2, 1, 1])
        size = SCENE_SIZE[::-1] if turn_count % 2 else SCENE_SIZE
        while not (scene := self.create_scene(layout, size)).are_garments_visible():
            pass
        image = jitter_colors(scene.image, is_greyscale=has_occurred(0.02))
        if has_occurred(0.3):
            image = image.filter(ImageFilter.BoxBlur(random.uniform(0.1, 0.5)))
        is_mirrored = has_occurred(0.5)
        scene.image, scene.instances = (
            (ImageOps.mirror(layer) if is_mirrored else layer).rotate(90 * turn_count, expand=True)
            for layer in (image, scene.instances)
        )
        return scene
