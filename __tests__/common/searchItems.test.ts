import { searchItems } from '~/common/searchItems';

describe('searchItems', () => {
  it("matches words from several of an item's texts", () => {
    const items = [
      { name: 'Door side', room: 'Freezer' },
      { name: 'Door side', room: 'Store' },
    ];
    expect(searchItems(items, 'store door', ({ name, room }) => [name, room])).toEqual([items[1]]);
  });

  it("reads an item's texts once for successive queries", () => {
    const items = [{ name: 'Door side' }];
    const getTexts = jest.fn(({ name }: { name: string }) => [name]);
    searchItems(items, 'd', getTexts);
    searchItems(items, 'do', getTexts);
    expect(getTexts).toHaveBeenCalledTimes(1);
  });
});
