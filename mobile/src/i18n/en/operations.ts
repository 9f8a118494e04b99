export const operations = {
  sections: {
    members: "Members and points",
    stores: "Stores and payments",
    review: "To review",
    publish: "Publish",
    community: "Community",
  },
  setup: {
    title: "Still to set up",
    plans: "Add a store plan, so that members can open a store",
    benefits: "Add a benefit, so that members can use their points",
    contact: "Write how members can reach the office",
    receipts: "Receipts have no address yet. Ask whoever runs the server to set {{setting}}.",
  },
};
