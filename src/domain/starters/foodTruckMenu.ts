import type { MenuDraft } from '../createMenuDocument';

export const FOOD_TRUCK_MENU: MenuDraft = {
  name: 'Food truck',
  styleId: 'slate',
  pages: [
    {
      title: 'Tacos',
      items: [
        {
          name: 'Pulled pork',
          description: 'Pineapple and pickled onion',
          sizes: [
            { label: 'Two', priceCents: 750 },
            { label: 'Three', priceCents: 1000 },
          ],
        },
        {
          name: 'Chipotle chicken',
          description: 'Charred corn and lime cream',
          sizes: [
            { label: 'Two', priceCents: 750 },
            { label: 'Three', priceCents: 1000 },
          ],
          tags: ['spicy'],
        },
        {
          name: 'Crispy fish',
          description: 'Red cabbage and green sauce',
          sizes: [
            { label: 'Two', priceCents: 800 },
            { label: 'Three', priceCents: 1100 },
          ],
        },
        {
          name: 'Slow beef',
          description: 'With broth for dipping',
          sizes: [
            { label: 'Two', priceCents: 850 },
            { label: 'Three', priceCents: 1150 },
          ],
        },
        {
          name: 'Black bean',
          description: 'Sweet potato and avocado',
          sizes: [
            { label: 'Two', priceCents: 700 },
            { label: 'Three', priceCents: 900 },
          ],
          tags: ['vegan'],
        },
        {
          name: 'Grilled halloumi',
          description: 'Mango salsa and mint',
          sizes: [
            { label: 'Two', priceCents: 750 },
            { label: 'Three', priceCents: 1000 },
          ],
          tags: ['vegetarian'],
        },
      ],
    },
    {
      title: 'Sides and Drinks',
      items: [
        {
          name: 'Loaded nachos',
          description: 'Cheese, beans and jalapeños',
          priceCents: 650,
          tags: ['vegetarian', 'spicy'],
        },
        {
          name: 'Street corn',
          description: 'Lime butter and smoked paprika',
          priceCents: 450,
          tags: ['vegetarian'],
        },
        { name: 'Chips and guacamole', description: 'Smashed to order', priceCents: 500, tags: ['vegan'] },
        { name: 'Churros', description: 'With warm chocolate sauce', priceCents: 500, tags: ['vegetarian'] },
        { name: 'Fresh limeade', description: 'Squeezed this morning', priceCents: 300 },
        { name: 'Iced hibiscus tea', description: 'Tart and lightly sweet', priceCents: 300 },
      ],
    },
  ],
};
