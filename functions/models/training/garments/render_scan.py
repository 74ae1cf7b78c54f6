"""Draws a textured mesh of Google Scanned Objects as a dense cloud of surface points."""

import re
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from PIL import Image, ImageFilter
from scipy.spatial.transform import Rotation

POINT_COUNT = 200_000
RENDER_SIZE = 150
ELEVATION_RANGE_DEGREES = (5, 70)


@dataclass
class PointCloud:
    """One row per point. The z axis points up."""

    positions: np.ndarray
    normals: np.ndarray
    colors: np.ndarray


def read_rows(obj_text: str, keyword: str) -> np.ndarray:
    lines = re.findall(rf"^{keyword} (.*)", obj_text, re.MULTILINE)
    values = np.fromstring(" ".join(lines).replace("/", " "), np.float32, sep=" ")
    return values.reshape(len(lines), -1)


def sample_surface(model_directory: Path) -> PointCloud:
    """Return points spread evenly over model.obj, coloured by texture.png."""
    obj_text = (model_directory / "model.obj").read_text()
    # A face has three corners, each with a position index and a texture index.
    faces = read_rows(obj_text, "f").astype(int).reshape(-1, 3, 2) - 1
    corners = read_rows(obj_text, "v")[faces[..., 0]]
    texture_corners = read_rows(obj_text, "vt")[faces[..., 1]]
    normals = np.cross(corners[:, 1] - corners[:, 0], corners[:, 2] - corners[:, 0])
    areas = np.linalg.norm(normals, axis=1).astype(float)

    indices = np.repeat(range(len(faces)), np.random.multinomial(POINT_COUNT, areas / areas.sum()))
    weights = np.random.dirichlet((1, 1, 1), POINT_COUNT).astype(np.float32)
    u, v = np.einsum("pc,pcd->dp", weights, texture_corners[indices]).clip(0, 1)
    texture = np.asarray(Image.open(model_directory / "texture.png").convert("RGB").reduce(2))
    max_row, max_column = np.subtract(texture.shape[:2], 1)
    return PointCloud(
        np.einsum("pc,pcd->pd", weights, corners[indices]),
        normals[indices] / areas[indices, None],
        texture[((1 - v) * max_row).astype(int), (u * max_column).astype(int)],
    )


def render_random_view(cloud: PointCloud) -> Image.Image:
    """Return an RGBA image of cloud from a random direction, under a random light."""
    angles = (np.random.uniform(0, 360), np.random.uniform(*ELEVATION_RANGE_DEGREES) - 90)
    rotation = Rotation.from_euler("zx", angles, degrees=True).as_matrix().astype(np.float32)
    x, y, nearness = rotation @ cloud.positions.T
    scale = (RENDER_SIZE - 1) / max(np.ptp(x), np.ptp(y))
    columns, rows = ((x - x.min()) * scale).astype(int), ((y.max() - y) * scale).astype(int)

    # The maximum of these keys at a pixel holds the index of the nearest point.
    keys = ((nearness - nearness.min()) * scale * 16).astype(int) * POINT_COUNT
    nearest_keys = np.full((rows.max() + 1) * (columns.max() + 1), -1)
    np.maximum.at(nearest_keys, rows * (columns.max() + 1) + columns, keys + np.arange(POINT_COUNT))
    nearest_keys = nearest_keys.reshape(rows.max() + 1, -1)
    indices = nearest_keys % POINT_COUNT

    light = np.random.normal((0, 0.6, 0.8), 0.4) @ rotation
    diffuse = (cloud.normals[indices] @ (light / np.linalg.norm(light))).clip(0, 1)
    shading = 1.2 + np.random.uniform(0.2, 0.65) * (diffuse - 1)
    pixels = np.dstack([cloud.colors[indices] * shading[..., None], (nearest_keys >= 0) * 255])
    image = Image.fromarray(pixels.clip(0, 255).astype(np.uint8))
    # Closes the pixels that no point of the front surface covers.
    return image.filter(ImageFilter.MedianFilter(3))
