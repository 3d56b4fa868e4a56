export const ocs = {
  newCharacter: '新しいキャラクター',
  picker: { create: '新規' },
};
