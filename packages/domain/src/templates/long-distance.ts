import { createCoupon, createPrompt, createQuestion, createScratchCard, type Template } from './template';

export const LONG_DISTANCE_TEMPLATE: Template = {
  leadingDoors: [
    createScratchCard("I can't be at your door every morning, so I made you these instead."),
    createPrompt('photo', 'Add a photo of the view from your window right now.'),
    createCoupon('Dinner for two, in two kitchens', 'Same recipe, same time, cameras on. You pick the dish.'),
    createQuestion("What's the first thing you want to do when we're in the same place?"),
    createPrompt('photo', 'Add a photo from your last visit, and say which minute you would replay.'),
    createPrompt('voice', 'Say good morning, exactly as you would if you were there.'),
    createScratchCard(
      "I save up small things to tell you all day long. You're in more of my day than you know.",
    ),
    createCoupon('A wake-up call', "Any day, your time zone. I'll do the arithmetic."),
    createPrompt('photo', "Add a photo of the spot where you'd take them first."),
    createQuestion('Which part of your day do you most wish I could see?'),
    createPrompt('song', 'Pick a song for you both to play at the same moment tonight.'),
    createScratchCard('Today is one day closer. I checked.'),
    createPrompt('photo', 'Add a photo of something that made you think of them this week.'),
    createCoupon('A film, pressed play together', "On three. You choose, and I'll stay awake."),
    createPrompt('handwriting', 'Write the note you would leave on their pillow or fridge.'),
    createQuestion('What small, silly thing about me do you miss?'),
    createPrompt('photo', 'Add a photo of you today, just as you are.'),
    createCoupon(
      'Takeaway, sent from afar',
      'For the day that goes wrong. Tell me what you want and listen for the doorbell.',
    ),
    createScratchCard("Look at the moon tonight. I'll be looking at the same one, give or take a few hours."),
    createPrompt('invite', 'Set a date and a time for a call with nothing else planned.'),
    createPrompt('photo', 'Add the photo you look at when you miss them most.'),
    createQuestion('Picture an ordinary Tuesday with no distance in it. What are we doing?'),
    createCoupon('One very long hug', 'Payable on arrival. Interest is building daily.'),
    createPrompt('photo', 'Add a photo of your walk to work, so they can come along.'),
    createScratchCard('Missing you is hard. Having you to miss is the luckiest thing I know.'),
    createPrompt('voice', 'Say goodnight, for them to play whenever they need it.'),
    createQuestion('Where should we meet that neither of us has ever been?'),
    createPrompt('photo', 'Add a photo of the seat, mug or side of the sofa that is waiting for them.'),
    createCoupon('A real letter', 'Paper, stamp and my actual handwriting. Allow a few days.'),
  ],
  lastDoor: createScratchCard(
    "No more doors, and I still have so much to tell you. You are worth every mile. I'm yours from here, and I can't wait to be yours from there.",
  ),
};
