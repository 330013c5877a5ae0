import { z } from 'zod';
import { DEFAULT_REMINDER_TEMPLATE, findUnknownPlaceholder } from '../domain/reminders';
import { textSchema } from './fieldSchemas';

/** The default template is stored as empty text. */
export const reminderTemplateFormSchema = z.object({
  reminderTemplate: textSchema.transform((template, context) => {
    const unknownPlaceholder = findUnknownPlaceholder(template);
    if (unknownPlaceholder) context.addIssue(`${unknownPlaceholder} can’t be filled in. Use one of the details below.`);
    return template === DEFAULT_REMINDER_TEMPLATE ? '' : template;
  }),
});
