import type { MenuDraft } from '../createMenuDocument';

export const BAR_MENU: MenuDraft = {
  name: 'Bar',
  styleId: 'neon',
  pages: [
    {
      title: 'Cocktails',
      items: [
        { name: 'Margarita', description: 'Tequila, lime, salted rim', priceCents: 1050 },
        { name: 'Negroni', description: 'Gin, vermouth, bitter orange', priceCents: 1000 },
        { name: 'Espresso martini', description: 'Vodka and a fresh double shot', priceCents: 1100 },
        { name: 'Old fashioned', description: 'Bourbon, bitters, orange peel', priceCents: 1150 },
        { name: 'Mojito', description: 'White rum, mint, crushed ice', priceCents: 1000 },
        { name: 'Paloma', description: 'Tequila and pink grapefruit', priceCents: 1050 },
      ],
    },
    {
      title: 'Wine',
      items: [
        {
          name: 'House white',
          description: 'Crisp, with green apple',
          sizes: [
            { label: 'Glass', priceCents: 650 },
            { label: 'Bottle', priceCents: 2500 },
          ],
        },
        {
          name: 'House red',
          description: 'Soft, with dark cherry',
          sizes: [
            { label: 'Glass', priceCents: 650 },
            { label: 'Bottle', priceCents: 2500 },
          ],
        },
        {
          name: 'Rosé',
          description: 'Pale and dry',
          sizes: [
            { label: 'Glass', priceCents: 700 },
            { label: 'Bottle', priceCents: 2700 },
          ],
        },
        {
          name: 'Sparkling',
          description: 'Fine bubbles, a hint of pear',
          sizes: [
            { label: 'Glass', priceCents: 750 },
            { label: 'Bottle', priceCents: 3200 },
          ],
        },
      ],
    },
    {
      title: 'Zero Proof',
      items: [
        { name: 'Garden spritz', description: 'Cucumber, elderflower, soda', priceCents: 650 },
        { name: 'Ginger mule', description: 'Fiery ginger beer and lime', priceCents: 600 },
        { name: 'Berry smash', description: 'Raspberries, basil, lemon', priceCents: 650 },
        { name: 'Cold brew tonic', description: 'Over ice, with orange', priceCents: 550 },
      ],
    },
  ],
};
