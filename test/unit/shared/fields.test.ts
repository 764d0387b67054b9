import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';
import { wholeNumber } from '@domain/fields';

const resolve = page =>
  zodResolver(z.object({ page: wholeNumber(1, 1360) }))({ page }, undefined, {
    fields: {},
    shouldUseNativeValidation: false,
  });

test.each([1300, '1300', ' 1300 ', '1,300', '1 300', '1\u202f300'])(
  'a form reads %p as a whole number',
  async typed => {
    expect((await resolve(typed)).values).toEqual({ page: 1300 });
  },
);

test.each(['', '20 min', '1,30', '1.5', '-3', '0', '1,361', 1.5, null])(
  'a form says in its own words why %p is refused',
  async typed => {
    expect((await resolve(typed)).errors.page.message).toBe(
      'Enter a whole number from 1 to 1,360.',
    );
  },
);
