import { z } from 'zod';

export const emailFormSchema = z.object({
  email: z.string().trim().toLowerCase().check(z.email('Enter an email address, such as you@example.com')),
});
