it("exports when the global TextDecoder is initially Expo's", async () => {
  expect(() => new TextDecoder('utf-16be')).toThrow(RangeError);

  const { exportPdf } = jest.requireActual('./exportPdf');
  const { pages } = await exportPdf([{ closingLine: 'Конец' }]);

  expect(pages[1].text).toContain('Конец');
});
