"""The traits in labels.tsv. An empty cell is a trait that is hidden or was not labelled."""

import csv
from pathlib import Path

import numpy as np

LABELS_PATH = Path(__file__).with_name("labels.tsv")
NO_YES = ("no", "yes")
# The outputs of face-traits.onnx. TRAIT_CLASSES in functions/src/ai/face/ has the same order.
TRAIT_CLASSES = {
    "hair_length": ("bald", "receding", "buzz", "short", "chin", "shoulder", "long", "tied"),
    "hair_texture": ("straight", "wavy", "curly", "coily", "braids"),
    "hair_front": ("center", "side", "back", "up", "forward"),
    "fringe": NO_YES,
    "hair_color": ("black", "dark_brown", "light_brown", "red", "blonde", "grey", "dyed"),
    "facial_hair": ("none", "stubble", "moustache", "beard"),
    "beard": ("goatee", "short", "full"),
    "glasses": ("none", "clear", "sun"),
    "frame": ("rimless", "rectangular", "round", "thick"),
    "head_covering": ("none", "hat", "headscarf"),
    "scarf": ("draped", "wrap"),
    "grin": NO_YES,
    "lipstick": NO_YES,
    "wrinkles": NO_YES,
    "earrings": NO_YES,
    "skin_tone": ("1", "2", "3", "4", "5"),
}
UNLABELLED = -1


def read_rows() -> list[dict[str, str]]:
    with LABELS_PATH.open() as file:
        return list(csv.DictReader(file, delimiter="\t"))


def get_class_indices(rows: list[dict[str, str]], trait: str) -> np.ndarray:
    """Return the index in TRAIT_CLASSES[trait] of each row's label, or UNLABELLED."""
    classes = TRAIT_CLASSES[trait]
    return np.array([classes.index(row[trait]) if row[trait] else UNLABELLED for row in rows])
