"""Write objects/SPLIT/LABEL/*.png: a cut-out of each entry of object-sources.tsv.

An entry with the label "scene" is a photo without clothing, and keeps its background.
"""

import argparse
import csv
import zlib
from pathlib import Path

import numpy as np
from PIL import Image, ImageFilter, ImageOps
from render_scan import render_random_view, sample_surface
from scipy import ndimage

SOURCES_PATH = Path(__file__).with_name("object-sources.tsv")
CUTOUT_SIZE = (160, 160)
SCENE_SIZE = (256, 256)
SCAN_VIEW_COUNT = 5
MIN_BACKDROP_LEVEL = 246
# An enclosed white area, as under a handle, is backdrop when it is this large and this even.
MIN_HOLE_AREA = 150
MIN_HOLE_MEAN_LEVEL = 251


def remove_backdrop(photo: Image.Image) -> Image.Image:
    """Return the product in photo without its white studio backdrop."""
    padded = ImageOps.expand(photo, 2, "white")
    levels = np.asarray(padded).min(axis=2)
    components, count = ndimage.label(levels >= MIN_BACKDROP_LEVEL)
    areas = np.bincount(components.ravel())
    mean_levels = ndimage.mean(levels, components, range(count + 1))
    is_backdrop = (areas >= MIN_HOLE_AREA) & (mean_levels >= MIN_HOLE_MEAN_LEVEL)
    is_backdrop[components[0, 0]] = True
    mask = ndimage.binary_erosion(ndimage.binary_opening(~is_backdrop[components]))
    alpha = Image.fromarray(mask).convert("L").filter(ImageFilter.BoxBlur(0.5))
    padded.putalpha(alpha)
    return ImageOps.contain(padded.crop(alpha.getbbox()), CUTOUT_SIZE)


def create_views(row: dict[str, str], arguments: argparse.Namespace) -> list[Image.Image]:
    if row["source"] == "gso":
        np.random.seed(zlib.crc32(row["name"].encode()))
        cloud = sample_surface(arguments.gso_directory / row["name"])
        return [render_random_view(cloud) for _ in range(SCAN_VIEW_COUNT)]
    if row["source"] == "things":
        photo = Image.open(arguments.things_directory / f"{row['name']}_gray.jpg")
        photo.thumbnail(SCENE_SIZE)
        return [photo.convert("L")]
    photo = Image.open(arguments.abo_directory / f"{row['name']}.jpg").convert("RGB")
    return [photo if row["label"] == "scene" else remove_backdrop(photo)]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("abo_directory", type=Path, help="holds NAME.jpg")
    parser.add_argument("gso_directory", type=Path, help="holds NAME/model.obj and texture.png")
    parser.add_argument("things_directory", type=Path, help="holds NAME_gray.jpg")
    parser.add_argument("data_directory", type=Path)
    arguments = parser.parse_args()
    for row in csv.DictReader(SOURCES_PATH.read_text().splitlines(), delimiter="\t"):
        output_directory = arguments.data_directory / "objects" / row["split"] / row["label"]
        output_directory.mkdir(parents=True, exist_ok=True)
        for index, view in enumerate(create_views(row, arguments)):
            file_name = f"{row['source']}-{row['name']}-{index}.png"
            view.save(output_directory / file_name, compress_level=1)


if __name__ == "__main__":
    main()
