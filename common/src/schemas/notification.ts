import { z } from 'zod';

export const ALERT_TYPES = ['ready', 'prime', 'rain'] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export const MESSAGE_TYPES = [...ALERT_TYPES, 'roundup'] as const;
export type MessageType = (typeof MESSAGE_TYPES)[number];

export const pushMessageSchema = z.object({
  /** Increases with each message, and exceeds 32 bits. */
  id: z.int().positive(),
  type: z.enum(MESSAGE_TYPES),
  title: z.string(),
  body: z.string(),
  /** `treadcast://networks/<id>` or `treadcast://roundup`. */
  url: z.string().startsWith('treadcast://'),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** The response of `GET /notifications`, oldest message first. */
export const notificationListSchema = z.object({ notifications: z.array(pushMessageSchema) });
export type NotificationList = z.infer<typeof notificationListSchema>;
