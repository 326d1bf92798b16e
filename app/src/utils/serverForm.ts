import * as z from 'zod';

const ADDRESS = /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

function withScheme(typed: string): string {
  const [, scheme = 'https', rest] = /^(?:([a-z]+):\/\/)?(.*)$/is.exec(typed)!;
  return `${scheme.toLowerCase()}://${rest}`.replace(/\/+$/, '');
}

export const serverFormSchema = z.object({
  address: z
    .string()
    .trim()
    .overwrite(withScheme)
    .regex(ADDRESS, 'Enter an address such as club.example.org.')
    .refine(address => __DEV__ || !address.startsWith('http:'), {
      error: 'Use an https address. Plain http would expose your password.',
    }),
});
