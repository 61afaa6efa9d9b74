import {decodeTile} from '@/features/map/pack/decodeTile';
import type {MapSource} from '@/features/map/pack/MapSource';
import {listTileAddresses} from '@/features/map/pack/tileAddress';

import {createTileBytes} from '../factories/packs';

/** Has the same fixed tile at every address. Takes the options of `createTileBytes`. */
export class FakeMapSource implements MapSource {
  constructor(private readonly tileOptions = {}) {}

  async getTiles(bbox, zoom) {
    return listTileAddresses(bbox, zoom).map(address =>
      decodeTile(createTileBytes(address, this.tileOptions), address),
    );
  }
}
