/** Records the spoken text and finishes at once. */
export class FakeSpeaker {
  spokenTexts = [];
  voices = [
    {id: 'voice-gb', name: 'British voice', language: 'en-GB'},
    {id: 'voice-us', name: 'American voice', language: 'en-US'},
  ];

  speak = jest.fn(async text => {
    this.spokenTexts.push(text);
  });
  stop = jest.fn(async () => {});
  listVoices = jest.fn(async () => this.voices);
  openVoiceSettings = jest.fn(async () => {});
}
