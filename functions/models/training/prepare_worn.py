"""Convert a checkout of bearpaw/clothing-co-parsing to worn/train, validation and test."""

import argparse
import random
import shutil
from pathlib import Path

import numpy as np
from labels import PARSER_LABELS
from PIL import Image
from scipy.io import loadmat

PHOTO_COUNT = 1004
SPLITS = {"test": slice(0, 150), "validation": slice(150, 200), "train": slice(200, None)}
CCP_NAMES = {
    "background": "null",
    "skin": "skin",
    "hair": "hair",
    "top": "blouse bodysuit bra hoodie intimate jumper shirt sweater sweatshirt swimwear "
    "t-shirt top vest",
    "outer": "blazer cape cardigan coat jacket suit",
    "pants": "jeans leggings panties pants shorts",
    "skirt": "skirt",
    "dress": "dress romper",
    "shoes": "boots clogs flats heels loafers pumps sandals shoes sneakers wedges",
    "bag": "bag purse wallet",
    "hat": "hat",
    "glasses": "glasses sunglasses",
    "accessory": "accessories belt bracelet earrings gloves necklace ring scarf tie watch",
    "legwear": "socks stockings tights",
}
SKIN, FACE, TOP, SKIRT, DRESS, HAT = map(
    PARSER_LABELS.index, ["skin", "face", "top", "skirt", "dress", "hat"]
)


def read_label_table(source_directory: Path) -> np.ndarray:
    """Return the index into PARSER_LABELS of each of CCP's 59 labels."""
    label_by_name = {name: label for label, names in CCP_NAMES.items() for name in names.split()}
    entries = loadmat(source_directory / "label_list.mat")["label_list"][0]
    return np.array([PARSER_LABELS.index(label_by_name[name]) for [name] in entries], np.uint8)


def correct_labels(labels: np.ndarray) -> None:
    """Relabel, in place, a dress that starts at the waist as a skirt, and head skin as face."""
    crown, *_, sole = np.flatnonzero(labels.any(axis=1))
    height = sole - crown
    dress_rows, _ = np.nonzero(labels == DRESS)
    if DRESS in labels and TOP in labels and np.percentile(dress_rows, 2) > crown + 0.3 * height:
        labels[labels == DRESS] = SKIRT

    _, head_columns = np.nonzero(labels[crown : crown + int(0.08 * height)])
    left, right = (np.median(head_columns) + np.array([-0.07, 0.07]) * height).astype(int)
    chin = crown + int((0.15 if HAT in labels else 0.138) * height)
    head = labels[crown:chin, max(0, left) : right]
    head[head == SKIN] = FACE


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("source_directory", type=Path)
    parser.add_argument("data_directory", type=Path)
    arguments = parser.parse_args()
    source_directory = arguments.source_directory
    label_table = read_label_table(source_directory)
    names = [f"{number:04d}" for number in range(1, PHOTO_COUNT + 1)]
    random.Random(0).shuffle(names)

    for split, name_slice in SPLITS.items():
        output_directory = arguments.data_directory / "worn" / split
        output_directory.mkdir(parents=True, exist_ok=True)
        for name in names[name_slice]:
            annotation = loadmat(source_directory / f"annotations/pixel-level/{name}.mat")
            labels = label_table[annotation["groundtruth"]]
            if labels.any():
                correct_labels(labels)
                Image.fromarray(labels).save(output_directory / f"{name}.png")
                shutil.copy(source_directory / f"photos/{name}.jpg", output_directory)


if __name__ == "__main__":
    main()
