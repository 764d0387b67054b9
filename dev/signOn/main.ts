import { createServer } from 'node:http';
import { HOST } from '../addresses';
import { ports } from '../stack/environment';

createServer((_request, response) => response.end()).listen(ports.signOn, HOST);
