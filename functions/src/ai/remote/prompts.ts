import { MAX_CANDIDATE_COUNT } from '../../../../common/aiJobs';
import { CATEGORIES, type Category } from '../../../../common/category';
import { SILHOUETTES_BY_CATEGORY, type Silhouette } from '../../../../common/sprite/schemas';

// Every parameter here is an enum, so no text from a user or a reply can enter a prompt.

const APPEARANCE_RULES = [
  'An appearance tells a pixel-art renderer how to draw the item.',
  'Choose its silhouette from the list of its category:',
  ...CATEGORIES.map((category) => `- ${category}: ${SILHOUETTES_BY_CATEGORY[category].join(', ')}`),
  'Write colors as #rrggbb, as they would look in even daylight. Use null where a field does not apply.',
  'A plain fabric has no pattern. pattern.colors lists the colors other than baseColor.',
  'For stripes, checks and print, set pattern.texture and leave pattern.rows null.',
  'For a chest graphic or color blocks, set pattern.rows to a grid of at most 12 by 12 digits,',
  'where 0 is baseColor and n is the nth entry of pattern.colors.',
].join('\n');

export const DETECTION_PROMPT = [
  `List the clothes, shoes, bags and accessories in this photo, at most ${MAX_CANDIDATE_COUNT}, largest first.`,
  'They may be worn, hanging or laid flat. If there are several people, use the most prominent one.',
  'A pair of shoes is one item. Return an empty list if there is no such item.',
  "box is the item's tight bounding box, in fractions from 0 to 1 of the photo's width and height;",
  'x and y are its top left corner.',
  APPEARANCE_RULES,
].join('\n');

export const MARKED_ITEM_PROMPT = [
  'The owner of a wardrobe marked the item that fills this image. It may be worn, folded or sideways.',
  'Choose the nearest category and an appearance, even if the item does not look like clothing.',
  APPEARANCE_RULES,
].join('\n');

export const OUTFIT_PROMPT = [
  'List the clothes, shoes, bags and accessories that the most prominent person in this photo wears.',
  'List only what is clearly visible, and a top before the top that is worn over it.',
  'A phone is no accessory. Set hasPerson to false if the photo shows nobody wearing clothes.',
  APPEARANCE_RULES,
].join('\n');

export const FACE_PROMPT = [
  'Choose the settings of a cartoon avatar that resembles the most prominent face in this photo.',
  'Do not identify the person. Write colors as #rrggbb. Match the skin tone; never lighten it.',
  'Describe only what is visible, and infer neither ethnicity nor sex.',
  'Choose the hairStyle with the same length, texture and parting. Use turban for any head wrap.',
  'hairAccessoryColor is the color of a headscarf, turban or hair tie.',
  'Set eyebrowColor only if it differs from hairColor, and lipstickColor only if lipstick is worn.',
  'hasGrin means a smile that shows teeth.',
  'Set traits to null if the photo shows no human face.',
].join('\n');

export const SCENE_PROMPT = [
  'Redraw this scene as cosy pixel art on a grid about 190 pixels wide,',
  'with flat pastel colors and clean outlines. Keep its layout, horizon and landmarks.',
  'Leave the ground in the foreground free. Draw no people, faces, characters or text.',
].join('\n');

export function createAppearancesPrompt(categories: Category[]): string {
  return [
    'Each image shows one item. Return exactly one appearance per image, in order.',
    `The categories of the images are: ${categories.join(', ')}.`,
    APPEARANCE_RULES,
  ].join('\n');
}

export function createCutoutPrompt(category: Category, silhouette: Silhouette): string {
  return [
    `Isolate the main item of the category "${category}" (type: ${silhouette}) as a product photo.`,
    'Keep its shape, colors, pattern and details exactly. Show the whole item, upright and centred.',
    'Remove any person, skin, hair, hanger, shadow and other item.',
    'Make the background transparent, or else one flat color that contrasts with the item.',
  ].join('\n');
}
