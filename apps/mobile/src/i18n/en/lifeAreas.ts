export const lifeAreas = { pickerTitle: 'Life area', none: 'No life area' } as const;
