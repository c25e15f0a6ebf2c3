import type { MenuDraft } from '../createMenuDocument';

export const BAKERY_MENU: MenuDraft = {
  name: 'Bakery',
  styleId: 'paper',
  pages: [
    {
      title: 'Fresh Bread',
      items: [
        { name: 'Country sourdough', description: 'Two days in the making', priceCents: 480 },
        { name: 'Seeded rye', description: 'Dark, dense and nutty', priceCents: 450 },
        { name: 'Baguette', description: 'Baked three times a day', priceCents: 240 },
        { name: 'Focaccia', description: 'Rosemary and sea salt', priceCents: 380 },
        { name: 'Milk loaf', description: 'Soft, for the best toast', priceCents: 360 },
        { name: 'Olive ciabatta', description: 'Green olives and thyme', priceCents: 340 },
      ],
    },
    {
      title: 'Pastries',
      items: [
        {
          name: 'Butter croissant',
          description: 'Twenty-seven flaky layers',
          priceCents: 280,
          tags: ['vegetarian'],
        },
        {
          name: 'Pain au chocolat',
          description: 'Two bars of dark chocolate',
          priceCents: 320,
          tags: ['vegetarian'],
        },
        {
          name: 'Almond croissant',
          description: 'Twice baked, with frangipane',
          priceCents: 380,
          tags: ['vegetarian', 'nuts'],
        },
        {
          name: 'Cinnamon bun',
          description: 'Sticky, with cardamom sugar',
          priceCents: 350,
          tags: ['vegan'],
        },
        {
          name: 'Fruit Danish',
          description: 'Custard and the season’s best',
          priceCents: 360,
          tags: ['vegetarian'],
        },
        {
          name: 'Cheese twist',
          description: 'Aged cheddar and mustard',
          priceCents: 320,
          tags: ['vegetarian'],
        },
      ],
    },
    {
      title: 'Cakes',
      items: [
        {
          name: 'Lemon drizzle',
          description: 'Sharp and syrupy',
          sizes: [
            { label: 'Slice', priceCents: 350 },
            { label: 'Whole', priceCents: 2400 },
          ],
          tags: ['vegetarian'],
        },
        {
          name: 'Chocolate fudge',
          description: 'Three tall layers',
          sizes: [
            { label: 'Slice', priceCents: 420 },
            { label: 'Whole', priceCents: 3200 },
          ],
          tags: ['vegetarian'],
        },
        {
          name: 'Baked cheesecake',
          description: 'Burnt top, soft centre',
          sizes: [
            { label: 'Slice', priceCents: 450 },
            { label: 'Whole', priceCents: 3400 },
          ],
          tags: ['vegetarian'],
        },
        {
          name: 'Orange and almond',
          description: 'Made without flour',
          sizes: [
            { label: 'Slice', priceCents: 400 },
            { label: 'Whole', priceCents: 2800 },
          ],
          tags: ['glutenFree', 'nuts'],
        },
      ],
    },
  ],
};
