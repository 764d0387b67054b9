import type { Lifecycle } from '../core/area';
import { eraseAll } from '../core/Work';

export const readerLifecycle: Lifecycle = {
  async eraseUser(userId) {
    await Promise.all(
      (['annotations', 'viewEvents', 'readMarks'] as const).map(name =>
        eraseAll(name, { where: [['userId', '==', userId]] }),
      ),
    );
  },
};
