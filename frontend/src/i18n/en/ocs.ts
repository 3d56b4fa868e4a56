export const ocs = {
  newCharacter: 'New character',
  picker: { create: 'New' },
};
