import { createCoupon, createPrompt, createQuestion, createScratchCard, type Template } from './template';

export const PARTNER_TEMPLATE: Template = {
  leadingDoors: [
    createScratchCard('One door a day, all of them for you. I had more to say than would fit in a card.'),
    createPrompt('photo', 'Add the earliest photo you have of the two of you. Say what you were thinking.'),
    createCoupon('Breakfast in bed', 'Any morning you like. Crumbs forgiven in advance.'),
    createQuestion('Which ordinary day with me would you live again?'),
    createPrompt('photo', "Add a photo of them that they don't know you love. Tell them why."),
    createPrompt('song', 'Pick the song that makes you think of them within three notes.'),
    createScratchCard('You are my favourite part of every room you walk into.'),
    createCoupon(
      'Full control of the remote',
      "One whole evening. I won't sigh, and I won't ask who that is.",
    ),
    createPrompt('photo', 'Add a photo from a trip together, even if it was only across town.'),
    createQuestion('What was the first thing you noticed about me? Be honest. Mostly.'),
    createPrompt('voice', 'Tell the story of the day you met, the way you tell it to friends.'),
    createCoupon('A twenty-minute back rub', 'The full twenty. You may set a timer.'),
    createPrompt('photo', 'Add the photo that makes you both laugh.'),
    createScratchCard("Whatever today throws at you, I'm on your side. Even the parts where you're wrong."),
    createPrompt(
      'clue',
      'Hide their favourite treat somewhere at home, and write a riddle that leads to it.',
    ),
    createQuestion('If we had a free weekend and a full tank, where would we wake up?'),
    createPrompt('photo', 'Add a photo of an ordinary day together. Say why you kept it.'),
    createCoupon('The chore you hate most', "Name it and it's mine. No speeches about it afterwards."),
    createPrompt('handwriting', 'Write three things you love about them, in your own hand.'),
    createScratchCard("I still look up when I hear it's you at the door."),
    createPrompt('photo', 'Add your most recent photo together. Say what has only got better.'),
    createCoupon('A date with nothing to decide', 'I choose, I book, I get us there. You just turn up.'),
    createQuestion("What is one thing you hope we're still doing when we're old?"),
    createPrompt('photo', 'Add a photo of a place that feels like yours.'),
    createCoupon('One slow dance', 'In the kitchen, to a song of your choosing. Skill not included.'),
    createPrompt('invite', 'Invite them somewhere you keep saying you should go.'),
    createScratchCard('Of all the things I get to do every day, loving you is the easiest.'),
    createPrompt('photo', "Add a photo of them doing the thing they're best at."),
    createQuestion("When do you feel most loved by me? I'd like to do more of it."),
  ],
  lastDoor: createScratchCard(
    "That's the last door, but I'm nowhere near finished. I love you. I'd choose you again tomorrow, and every day after that.",
  ),
};
