import type { MenuDraft } from '../createMenuDocument';

export const RESTAURANT_MENU: MenuDraft = {
  name: 'Restaurant',
  styleId: 'linen',
  pages: [
    {
      title: 'To Start',
      items: [
        {
          name: 'Roast tomato soup',
          description: 'Basil oil and warm bread',
          priceCents: 750,
          tags: ['vegan'],
        },
        {
          name: 'Burrata',
          description: 'Peaches, mint and hazelnuts',
          priceCents: 1100,
          tags: ['vegetarian', 'nuts'],
        },
        { name: 'Crisp squid', description: 'Lemon and garlic mayonnaise', priceCents: 1050 },
        { name: 'Chicken liver pâté', description: 'Fig chutney and toasted brioche', priceCents: 950 },
      ],
    },
    {
      title: 'Mains',
      items: [
        { name: 'Sirloin steak', description: 'Peppercorn sauce and fries', priceCents: 2800 },
        {
          name: 'Roast chicken',
          description: 'Tarragon, leeks, new potatoes',
          priceCents: 1950,
          tags: ['glutenFree'],
        },
        {
          name: 'Sea bass',
          description: 'Fennel, capers, brown butter',
          priceCents: 2300,
          tags: ['glutenFree'],
        },
        {
          name: 'Slow-cooked lamb',
          description: 'White beans and salsa verde',
          priceCents: 2450,
          tags: ['dairyFree'],
        },
        {
          name: 'Mushroom risotto',
          description: 'Thyme and truffle oil',
          priceCents: 1750,
          tags: ['vegetarian', 'glutenFree'],
        },
        {
          name: 'Charred cauliflower',
          description: 'Tahini, pomegranate, herbs',
          priceCents: 1600,
          tags: ['vegan'],
        },
      ],
    },
    {
      title: 'Desserts',
      items: [
        {
          name: 'Chocolate fondant',
          description: 'With vanilla ice cream',
          priceCents: 850,
          tags: ['vegetarian'],
        },
        {
          name: 'Lemon tart',
          description: 'Raspberries and crème fraîche',
          priceCents: 800,
          tags: ['vegetarian'],
        },
        {
          name: 'Crème brûlée',
          description: 'Cracked sugar, vanilla bean',
          priceCents: 800,
          tags: ['vegetarian', 'glutenFree'],
        },
        {
          name: 'Three cheeses',
          description: 'Quince, walnuts and crackers',
          priceCents: 1150,
          tags: ['nuts'],
        },
      ],
    },
  ],
};
