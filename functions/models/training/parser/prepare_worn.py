"""Convert a checkout of bearpaw/clothing-co-parsing to worn/train, validation and test.

Each photo gets NAME.png with a Part per pixel, and NAME.types.png with an index into TYPE_NAMES.
"""

import argparse
import random
import shutil
from pathlib import Path

import numpy as np
from PIL import Image
from scipy.io import loadmat

from .classes import CCP_NAMES_BY_TYPE, UNKNOWN_TYPE, Part

PHOTO_COUNT = 1004
SPLITS = {"test": slice(0, 150), "validation": slice(150, 200), "train": slice(200, None)}
CCP_NAMES_BY_PART = {
    Part.BACKGROUND: "null",
    Part.SKIN: "skin",
    Part.HAIR: "hair",
    Part.TOP: "blouse bodysuit bra hoodie intimate jumper shirt sweater sweatshirt swimwear "
    "t-shirt top vest",
    Part.OUTER: "blazer cape cardigan coat jacket suit",
    Part.PANTS: "jeans leggings panties pants shorts",
    Part.SKIRT: "skirt",
    Part.DRESS: "dress romper",
    Part.SHOES: "boots clogs flats heels loafers pumps sandals shoes sneakers wedges",
    Part.BAG: "bag purse wallet",
    Part.HAT: "hat",
    Part.GLASSES: "glasses sunglasses",
    Part.ACCESSORY: "accessories belt bracelet earrings gloves necklace ring scarf tie watch",
    Part.LEGWEAR: "socks stockings tights",
}


def read_label_table(source_directory: Path, names_by_index: dict[int, str]) -> np.ndarray:
    """Return the key of names_by_index for each of CCP's 59 labels, or UNKNOWN_TYPE."""
    index_by_name = {
        name: index for index, names in names_by_index.items() for name in names.split()
    }
    entries = loadmat(source_directory / "label_list.mat")["label_list"][0]
    return np.array([index_by_name.get(name, UNKNOWN_TYPE) for [name] in entries], np.uint8)


def correct_labels(labels: np.ndarray) -> None:
    """Relabel, in place, a dress that starts at the waist as a skirt, and head skin as face."""
    crown, *_, sole = np.flatnonzero(labels.any(axis=1))
    height = sole - crown
    dress_rows, _ = np.nonzero(labels == Part.DRESS)
    is_layered = Part.DRESS in labels and Part.TOP in labels
    if is_layered and np.percentile(dress_rows, 2) > crown + 0.3 * height:
        labels[labels == Part.DRESS] = Part.SKIRT

    _, head_columns = np.nonzero(labels[crown : crown + int(0.08 * height)])
    left, right = (np.median(head_columns) + np.array([-0.07, 0.07]) * height).astype(int)
    chin = crown + int((0.15 if Part.HAT in labels else 0.138) * height)
    head = labels[crown:chin, max(0, left) : right]
    head[head == Part.SKIN] = Part.FACE


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("source_directory", type=Path)
    parser.add_argument("data_directory", type=Path)
    arguments = parser.parse_args()
    source_directory = arguments.source_directory
    part_table = read_label_table(source_directory, CCP_NAMES_BY_PART)
    type_table = read_label_table(source_directory, dict(enumerate(CCP_NAMES_BY_TYPE.values())))
    names = [f"{number:04d}" for number in range(1, PHOTO_COUNT + 1)]
    random.Random(0).shuffle(names)

    for split, name_slice in SPLITS.items():
        output_directory = arguments.data_directory / "worn" / split
        output_directory.mkdir(parents=True, exist_ok=True)
        for name in names[name_slice]:
            annotation = loadmat(source_directory / f"annotations/pixel-level/{name}.mat")
            labels = part_table[annotation["groundtruth"]]
            if labels.any():
                correct_labels(labels)
                Image.fromarray(labels).save(output_directory / f"{name}.png")
                types = type_table[annotation["groundtruth"]]
                Image.fromarray(types).save(output_directory / f"{name}.types.png")
                shutil.copy(source_directory / f"photos/{name}.jpg", output_directory)


if __name__ == "__main__":
    main()
