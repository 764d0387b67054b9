export const PROJECT = 'demo-gavelbook';
export const HOST = '127.0.0.1';
export const REGION = 'us-central1';

const USUAL_PORTS = {
  app: 5173,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  fileHost: 8788,
  smtp: 1025,
  inbox: 1080,
  signOn: 9400,
  hub: 4400,
  logging: 4500,
  firestoreSocket: 9150,
  eventarc: 9299,
  tasks: 9499,
};

export type Ports = typeof USUAL_PORTS;

/** An offset lets a second stack, such as the tests', run beside the first. */
export function portsAt(offset: number): Ports {
  return Object.fromEntries(
    Object.entries(USUAL_PORTS).map(([name, port]) => [name, port + offset]),
  ) as Ports;
}

export const urlAt = (port: number): string => `http://${HOST}:${port}`;

export const functionUrl = (ports: Ports, name: string): string =>
  `${urlAt(ports.functions)}/${PROJECT}/${REGION}/${name}`;
