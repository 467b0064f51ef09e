.swing {
  position: relative;
  width: min(88%, 340px);
  margin: 52px auto 0;
  filter: drop-shadow(0 20px 24px #0008);
  transform: rotate(2deg);
  transform-origin: 50% 36px;
  animation: swing 2s ease-in-out;
}

.tag {
  --script-size: 2.1rem;

  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 14px;
  padding: 76px 24px 40px;
  border-radius: 0 0 12px 12px;
  background: repeating-linear-gradient(92deg, #0000 0 5px, #33200f08 5px 7px) var(--kraft);
  color: #33200f;
  text-align: center;
  clip-path: polygon(24% 0, 76% 0, 100% 60px, 100% 100%, 0 100%, 0 60px);
}

.photo {
  width: 88%;
  margin-top: 6px;
  padding: 7px;
  background: var(--paper);
  box-shadow: 0 3px 8px #0004;
  rotate: -3deg;
}

.twine {
  position: absolute;
  top: -76px;
  left: calc(50% - 50px);
  width: 100px;
}

@keyframes swing {
  0% {
    transform: rotate(-7deg);
  }

  35% {
    transform: rotate(6deg);
  }

  68% {
    transform: rotate(-0.5deg);
  }
}
