import {enterText, pressButton} from './renderApp';

export async function chooseAirport(endpointLabel, ident) {
  await pressButton(new RegExp(`^${endpointLabel}:`));
  await enterText('Search airports', ident);
  await pressButton(new RegExp(`, ${ident},`));
}

export async function chooseRoute(originIdent, destinationIdent) {
  await chooseAirport('From', originIdent);
  await chooseAirport('To', destinationIdent);
}
