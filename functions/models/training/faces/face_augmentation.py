"""Simulates phone photos: detector error, tight framing, exposure, colour cast, blur and noise."""

import math
import random

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from faces.face_canvas import CANVAS_SIDE
from faces.face_network import INPUT_SIZE_PX, create_sampling_grid, sample_canvases

SAMPLING_GRID = create_sampling_grid()
TIGHT_FRAMING_PROBABILITY = 0.2
BLUR_PROBABILITY = 0.2
DIM_LIGHT_PROBABILITY = 0.22
FABRIC_RECOLOR_PROBABILITY = 0.5
# The half width and half height of the face, in canvas coordinates from -1 to 1.
FACE_RADII = torch.tensor([0.5, 0.72]) * 2 / CANVAS_SIDE
# Of canvas values from -1 to 1. The padding keeps its colour, as it does in a real canvas.
MAX_PADDING_DEVIATION = 0.005


def create_random_grid() -> Tensor:
    angle, scale = random.gauss(0, 0.09), math.exp(random.gauss(0, 0.07))
    cosine, sine = scale * math.cos(angle), scale * math.sin(angle)
    width_scale = random.choice([-1, 1]) * math.exp(random.gauss(0, 0.03))
    matrix = torch.tensor([[cosine * width_scale, sine], [-sine * width_scale, cosine]])
    return SAMPLING_GRID @ matrix + torch.randn(2) * 0.025


def find_cropped_pixels(grid: Tensor) -> Tensor:
    """Return the mask of the pixels outside a random frame close to the head."""
    left, top, right, bottom = np.random.uniform([0.7, 0.8, 0.7, 0.9], 1.4) * 2 / CANVAS_SIDE
    x, y = grid.unbind(3)
    return ((x < -left) | (x > right) | (y < -top) | (y > bottom))[None]


def vary_colors(image: Tensor) -> Tensor:
    warmth, tint = random.gauss(0.01, 0.05), random.gauss(0, 0.015)
    exposure = math.exp(random.gauss(0, 0.12))
    if random.random() < DIM_LIGHT_PROBABILITY:
        exposure, warmth = random.uniform(0.42, 0.8), warmth + random.uniform(-0.03, 0.22)
    gains = exposure * torch.tensor([warmth, tint, -warmth]).exp()
    values = ((image + 1) / 2).clamp(min=0) ** math.exp(random.gauss(0, 0.09))
    values = torch.lerp(values.mean(1, keepdim=True), values, random.uniform(0.75, 1.2))
    values = values * gains.view(3, 1, 1) + torch.randn_like(values[:, :1]) * random.random() * 0.02
    return values.clamp(0, 1) * 2 - 1


def recolor_surroundings(image: Tensor, grid: Tensor) -> Tensor:
    """Give everything outside the face other colours. There are few photos of headscarves."""
    recolored = image[:, torch.randperm(3)] * random.choice([-1, 1, 1]) + torch.randn(3, 1, 1) / 5
    distances = torch.linalg.vector_norm(grid / FACE_RADII, dim=3)
    return image.lerp(recolored, ((distances - 0.8) * 5).clamp(0, 1))


def augment_canvas(canvas: np.ndarray, has_headscarf: bool = False) -> Tensor:
    """Return a randomly altered network input, with a batch dimension of 1."""
    grid = create_random_grid()
    image = sample_canvases(torch.tensor(canvas).permute(2, 0, 1)[None] / 127.5 - 1, grid)
    is_padding = image.abs().amax(1, keepdim=True) < MAX_PADDING_DEVIATION
    if random.random() < TIGHT_FRAMING_PROBABILITY:
        is_padding |= find_cropped_pixels(grid)
    if has_headscarf and random.random() < FABRIC_RECOLOR_PROBABILITY:
        image = recolor_surroundings(image, grid)
    if random.random() < BLUR_PROBABILITY:
        for size in (random.randint(70, 130), INPUT_SIZE_PX):
            image = functional.interpolate(image, size, mode="bilinear")
    return vary_colors(image).masked_fill(is_padding, 0)
