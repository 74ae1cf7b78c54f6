"""Output classes of the models. The order matches functions/src/ai/models/modelClasses.ts."""

CLASSIFIER_LABELS: list[str] = [
    "dress",
    "hat",
    "longsleeve",
    "outwear",
    "pants",
    "shirt",
    "shoes",
    "shorts",
    "skirt",
    "t-shirt",
    "bag",
    "person",
    "other",
]

PARSER_LABELS: list[str] = [
    "background",
    "skin",
    "face",
    "hair",
    "top",
    "outer",
    "pants",
    "skirt",
    "dress",
    "shoes",
    "bag",
    "hat",
    "glasses",
    "accessory",
    "legwear",
]
