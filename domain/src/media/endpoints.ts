import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { clientIdSchema, exactText, idParams } from '../api/fields';
import { mediaKindSchema, uploadedMediaSchema } from './schemas';

const SIZE_PROBLEM = "Give the file's size in bytes.";

export const mediaEndpoints = {
  startUpload: {
    method: 'POST',
    path: '/uploads',
    summary: 'Get a URL to upload one file to',
    body: z.object({
      kind: mediaKindSchema,
      contentType: exactText(200),
      bytes: z.int(SIZE_PROBLEM).positive(SIZE_PROBLEM),
      clientId: clientIdSchema,
    }),
    response: z.object({ uploadUrl: z.string() }),
    status: 201,
  },
  finishUpload: {
    method: 'PUT',
    path: '/uploads/:id',
    summary: "Send the file's bytes as the body. Sending them again gets the first answer",
    params: idParams,
    response: uploadedMediaSchema,
  },
} as const satisfies Record<string, Endpoint>;
