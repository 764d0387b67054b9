// The tests' stack runs beside `npm run dev`, never on its data.
process.env.GAVELBOOK_PORT_OFFSET =
  process.env.GAVELBOOK_TEST_PORT_OFFSET ?? '20';

export const controlPort = 9600 + Number(process.env.GAVELBOOK_PORT_OFFSET);
