// Hermes has no TextDecoder, Intl.PluralRules or crypto.getRandomValues.
import 'fast-text-encoding';
import 'intl-pluralrules';
import 'react-native-get-random-values';
