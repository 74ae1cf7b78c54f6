"""The parser's output planes. The order matches modelClasses.ts and parserTypes.ts."""

from enum import IntEnum

Part = IntEnum(
    "Part",
    "BACKGROUND SKIN FACE HAIR TOP OUTER PANTS SKIRT DRESS SHOES BAG HAT GLASSES ACCESSORY LEGWEAR",
    start=0,
)

# Each garment type with the names of Clothing Co-Parsing that it merges.
CCP_NAMES_BY_TYPE = {
    "tee": "t-shirt top",
    "blouse": "blouse",
    "shirt": "shirt",
    "sweater": "sweater jumper sweatshirt hoodie",
    "vest": "vest",
    "blazer": "blazer suit",
    "cardigan": "cardigan",
    "coat": "coat cape",
    "jacket": "jacket",
    "jeans": "jeans",
    "leggings": "leggings",
    "trousers": "pants",
    "shorts": "shorts",
    "dress": "dress",
    "romper": "romper",
    "boots": "boots",
    "heels": "heels pumps wedges",
    "flats": "flats loafers clogs",
    "sandals": "sandals",
    "sneakers": "sneakers",
    "belt": "belt",
    "necklace": "necklace",
    "scarf": "scarf",
    "tie": "tie",
    "otherAccessory": "accessories bracelet earrings gloves ring watch",
    "glasses": "glasses",
    "sunglasses": "sunglasses",
}
TYPE_NAMES = list(CCP_NAMES_BY_TYPE)
SLEEVE_NAMES = ["none", "short", "elbow", "long"]
UNKNOWN_TYPE = 255
