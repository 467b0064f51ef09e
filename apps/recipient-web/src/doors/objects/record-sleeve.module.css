.record {
  position: relative;
  container-type: inline-size;
}

.disc {
  position: absolute;
  top: calc(50% - 31cqw);
  right: 0;
  width: 62cqw;
  height: 62cqw;
  border-radius: 50%;
  background:
    radial-gradient(circle closest-side, #0a1829 4%, var(--color-primary) 4.6% 33%, #0000 33.6%),
    conic-gradient(#fff0 10%, #fff3 17%, #fff0 25% 60%, #fff2 67%, #fff0 75%),
    repeating-radial-gradient(circle, #111 0 3px, #222 4px 5px);
  box-shadow: 0 0 30px #0008;
  animation: slide-out 1.4s 300ms var(--ease-out) backwards;
}

.sleeve {
  --headline-size: 8.8cqw;

  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  gap: 6px;
  width: 65cqw;
  min-height: 65cqw;
  padding: 20px;
  border-radius: 6px;
  box-shadow:
    inset 0 1px #fff3,
    10px 14px 30px #0009;
}

@keyframes slide-out {
  from {
    transform: translateX(-36cqw) rotate(-300deg);
  }
}
