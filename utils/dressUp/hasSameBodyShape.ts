import type { BodyShape } from '../../common/sprite/schemas';

export function hasSameBodyShape(first: BodyShape, second: BodyShape): boolean {
  return (
    first.heightCm === second.heightCm &&
    first.weightKg === second.weightKg &&
    first.bodyType === second.bodyType
  );
}
