import { z } from 'zod';

import { ROOM_COVERS } from '@/constants/roomCovers';
import { API_CONSTRAINTS } from '@/services/generated/constraints';
import { buildTextSchema } from '@/utils/textValidation';

export const ROOM_CONSTRAINTS = API_CONSTRAINTS.PartyRoomCreateRequest;

export const roomSchema = z.object({
  name: buildTextSchema(ROOM_CONSTRAINTS.name),
  topic: buildTextSchema(ROOM_CONSTRAINTS.topic),
  cover: z.enum(ROOM_COVERS),
  isPublic: z.boolean(),
  memberCap: z.number(),
  allowsPersonas: z.boolean(),
});

export type RoomValues = z.infer<typeof roomSchema>;
