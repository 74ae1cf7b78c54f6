"""The rows of labels.tsv, and the files that belong to them."""

import argparse
import csv
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path

from PIL import Image, ImageOps

from .classes import CATEGORY_BY_TYPE, CLASSES_BY_ATTRIBUTE

LABELS_PATH = Path(__file__).with_name("labels.tsv")
PATH_TEMPLATES = {
    "clothing": "clothing-dataset/images/{}.jpg",
    "abo": "VR_Project2_MohitNaik_IMT2022076/data/curated_images/{}.jpg",
    "abo-background": "VR_Project2_MohitNaik_IMT2022076/data/curated_images/{}.jpg",
    "abo-glasses": "VR_Project2_MohitNaik_IMT2022076/data/curated_images/{}.jpg",
    "things": "things-mooney/stim/gray/{}_gray.jpg",
    "gso": "mujoco_scanned_objects/models/{}",
    "other": "data/other/{}.jpg",
    "coco": "coco/{}.jpg",
    "worn": "data/worn/{}.jpg",
    "worn-bag": "data/worn/{}.jpg",
}
DRAFT_SIZE = (200, 200)


@dataclass
class Photo:
    """labels holds, for each labelled attribute, every class that the label allows."""

    source: str
    name: str
    # The person who took the photo, where the source names one.
    contributor: str
    labels: dict[str, list[str]]
    has_mask: bool
    path: Path
    cache_directory: Path

    @property
    def key(self) -> str:
        return f"{self.source}-{self.name.replace('/', '-')}"

    @property
    def category(self) -> str:
        return CATEGORY_BY_TYPE[self.labels["type"][0]]

    @property
    def mask_path(self) -> Path:
        return self.cache_directory / "masks" / f"{self.name}.png"

    def get_cutout_path(self, index: int) -> Path:
        return self.cache_directory / "cutouts" / f"{self.key}-{index}.png"

    @cached_property
    def cutouts(self) -> list[Image.Image]:
        """RGBA images of the subject: several views of a scan, and none without a usable mask."""
        cutouts: list[Image.Image] = []
        while (path := self.get_cutout_path(len(cutouts))).exists():
            cutouts.append(Image.open(path).convert("RGBA"))
        return cutouts

    def load_image(self, is_reduced: bool = False) -> Image.Image:
        image = Image.open(self.path)
        if is_reduced:
            image.draft("RGB", DRAFT_SIZE)
        return ImageOps.exif_transpose(image).convert("RGB")


def create_parser(description: str | None) -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("source_directory", type=Path, help="holds the paths of PATH_TEMPLATES")
    parser.add_argument("cache_directory", type=Path, help="holds masks, cut-outs and targets")
    return parser


def read_photos(arguments: argparse.Namespace, split: str) -> list[Photo]:
    return [
        Photo(
            row["source"],
            row["name"],
            row["contributor"],
            {name: row[name].split("|") for name in CLASSES_BY_ATTRIBUTE if row[name]},
            row["has_mask"] == "1",
            arguments.source_directory / PATH_TEMPLATES[row["source"]].format(row["name"]),
            arguments.cache_directory,
        )
        for row in csv.DictReader(LABELS_PATH.read_text().splitlines(), delimiter="\t")
        if row["split"] == split
    ]
