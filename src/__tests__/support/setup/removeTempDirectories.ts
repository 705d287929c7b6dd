import { removeTempDirectories } from '../../../../dev/node/tempDirectories';

afterAll(removeTempDirectories);
