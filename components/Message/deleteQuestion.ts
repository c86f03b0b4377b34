export const DELETE_QUESTION = { title: 'Delete this message?', message: "It won't be delivered." };
