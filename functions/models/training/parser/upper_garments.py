"""The model-labelled sleeves and collars of the CCP photos without an outer layer."""

import csv
from pathlib import Path

import numpy as np

from .classes import SLEEVE_NAMES, TYPE_NAMES, UNKNOWN_TYPE, Part

with Path(__file__).with_suffix(".csv").open() as file:
    ROWS_BY_NAME = {row["name"]: row for row in csv.DictReader(file)}


def get_sleeve_index(name: str, parts: np.ndarray) -> int:
    """Return an index into SLEEVE_NAMES, or UNKNOWN_TYPE. Outer layers count as long-sleeved."""
    if name in ROWS_BY_NAME:
        return SLEEVE_NAMES.index(ROWS_BY_NAME[name]["sleeves"])
    return SLEEVE_NAMES.index("long") if Part.OUTER in parts else UNKNOWN_TYPE


def correct_shirt_type(name: str, parts: np.ndarray, types: np.ndarray) -> None:
    """CCP calls many plain tops shirts. Restrict the type, in place, to those with a collar."""
    if name not in ROWS_BY_NAME:
        return
    row, shirt_index = ROWS_BY_NAME[name], TYPE_NAMES.index("shirt")
    if row["is_collared_shirt"] == "1":
        types[parts == Part.TOP] = shirt_index
    else:
        is_short = row["sleeves"] in ("none", "short")
        types[types == shirt_index] = TYPE_NAMES.index("tee" if is_short else "sweater")
