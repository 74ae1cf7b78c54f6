"""Random edits that move a figure indoors: a room, a mirror's frame, a phone and dim light."""

import random

import numpy as np
from PIL import Image, ImageDraw
from scipy import ndimage

from .classes import TYPE_NAMES, Part
from .figure import Figure, has_occurred

WOOD_COLOR = (150, 100, 65)


def crop_randomly(image: Image.Image, size: tuple[int, int]) -> Image.Image:
    scale = min(np.divide(image.size, size)) * random.uniform(0.5, 1)
    width, height = np.multiply(size, scale)
    left, top = np.random.uniform(0, 0.99, 2) * (image.width - width, image.height - height)
    return image.resize(size, Image.BILINEAR, (left, top, left + width, top + height))


def create_room(size: tuple[int, int], scenes: list[Image.Image]) -> Image.Image:
    """Return a scene or a plain wall, with bars for doors, shelves and a mirror's frame."""
    if has_occurred(0.55):
        room = crop_randomly(random.choice(scenes), size)
    else:
        color = WOOD_COLOR if has_occurred(0.35) else random.uniform(90, 235)
        wall = np.random.normal(color, 14, 3) + np.random.normal(0, 18, (3, 3, 1))
        room = Image.fromarray(wall.clip(0, 255).astype(np.uint8)).resize(size, Image.BILINEAR)
    canvas = ImageDraw.Draw(room)
    width, height = size
    for _ in range(random.randint(0, 5)):
        color = tuple(np.random.normal(random.uniform(20, 230), 15, 3).astype(int).tolist())
        x, y = random.uniform(0, width), random.uniform(0, height)
        slant = random.gauss(0, 8)
        line = (x, 0, x + slant, height) if has_occurred(0.65) else (0, y, width, y + slant)
        canvas.line(line, color, random.choice([1, 2, 4, 8, 16, 30]))
    return room


def replace_background(figure: Figure, scenes: list[Image.Image]) -> None:
    """Put the figure in a room, with its shadow on the wall."""
    background = figure.parts == Part.BACKGROUND
    room = np.asarray(create_room(figure.parts.shape[::-1], scenes), np.float32)
    shadow = np.roll(ndimage.uniform_filter(~background * 1.0, 11), random.randint(-14, 14), 1)
    figure.blend_pixels(background, room * (1 - random.uniform(0, 0.5) * shadow[..., None]))


def add_phone(figure: Figure) -> None:
    """Draw a hand that holds a phone in front of the face or the chest."""
    face = figure.parts == Part.FACE
    if not face.any():
        return
    unit = figure.body_height
    x = np.nonzero(face)[1].mean() + random.gauss(0, 0.035) * unit
    y = (random.uniform(0.06, 0.3) - figure.positions[0, 0]) * unit
    half_width = random.uniform(0.022, 0.036) * unit
    angle = random.gauss(0, 0.2)
    rows, columns = np.indices(face.shape)
    across = ((columns - x) * np.cos(angle) + (rows - y) * np.sin(angle)) / half_width
    along = ((rows - y) * np.cos(angle) - (columns - x) * np.sin(angle)) / half_width
    phone = (abs(across) < 1) & (abs(along) < 2)
    hand = np.hypot(across - random.choice([-0.7, 0.7]), (along - 1.6) / 1.4) < 1
    skin_color = np.median(figure.pixels[face], axis=0)

    case_color = np.random.normal(random.choice([25, 40, 120, 210]), random.uniform(0, 40), 3)
    figure.blend_pixels(phone, case_color.clip(0, 255))
    figure.blend_pixels(np.hypot(across + 0.45, along + 1.45) < 0.35, np.full(3, 20))
    figure.set_labels(phone, Part.ACCESSORY, TYPE_NAMES.index("otherAccessory"))
    figure.blend_pixels(hand, skin_color * (1 + 0.12 * np.sin(7 * along))[..., None])
    figure.set_labels(hand, Part.SKIN)


def vary_light(pixels: np.ndarray, is_indoors: bool) -> np.ndarray:
    """Return pixels with another exposure; indoors also tinted, hazy, blurred and noisy."""
    gains = np.random.uniform(0.93, 1.07, 3)
    if not is_indoors:
        return pixels * gains * random.uniform(0.75, 1.25) + random.uniform(-12, 12)
    warmth = random.uniform(-0.13, 0.25)
    gains *= random.uniform(0.45, 1.1) * np.array([1 + warmth / 3, 1 - warmth / 3, 1 - warmth])
    falloff = np.linspace(1, random.uniform(0.6, 1.1), len(pixels))[:, None, None]
    side_light = np.linspace(*np.random.uniform(0.7, 1.15, 2), pixels.shape[1])[:, None]
    blur = random.uniform(0, 0.9)
    pixels = ndimage.gaussian_filter(pixels, (blur, blur, 0), truncate=2)
    noise = np.random.normal(0, random.uniform(0, 4), (*pixels.shape[:2], 1))
    return (pixels + random.uniform(0, 45)) * gains * falloff * side_light + noise
